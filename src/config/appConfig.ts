import { z } from 'zod/v3';
import { phoneSchema } from '../lib/fieldSchemas';

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  /** Eleven digits starting with 7. */
  hotlinePhone: string;
}

/** Requests carry the device ID, so plain HTTP is accepted only on the loopback interface. */
const SECURE_URL_PATTERN = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;

/** The map's WebView compares URLs as text, after the system lowercases and encodes their host. */
const CANONICAL_HOST_PATTERN = /^https?:\/\/[a-z\d.-]+(:(?!443\b)\d+)?(\/|$)/;

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z
    .string()
    .url()
    .regex(SECURE_URL_PATTERN, 'must use HTTPS')
    .regex(CANONICAL_HOST_PATTERN, 'must have a lowercase ASCII (Punycode) host without port 443'),
  EXPO_PUBLIC_HOTLINE_PHONE: phoneSchema,
});

/** Throws an error that names each variable of `environment` that is missing or invalid. */
export function parseAppConfig(environment: Record<string, string | undefined>): AppConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path[0]} (${message})`);
    throw new Error(`Missing or invalid build settings: ${problems.join(', ')}`);
  }
  return {
    apiUrl: result.data.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
    hotlinePhone: result.data.EXPO_PUBLIC_HOTLINE_PHONE,
  };
}
