import * as z from 'zod/mini';
import { phoneSchema } from '../lib/fieldSchemas';

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  /** Eleven digits starting with 7. */
  hotlinePhone: string;
}

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https?$/ }),
  EXPO_PUBLIC_HOTLINE_PHONE: phoneSchema,
});

/** Throws an error that names each variable of `environment` that is missing or invalid. */
export function parseAppConfig(environment: Record<string, string | undefined>): AppConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const variableNames = result.error.issues.map((issue) => issue.path.join('.'));
    throw new Error(`Missing or invalid build settings: ${variableNames.join(', ')}`);
  }
  return {
    apiUrl: result.data.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
    hotlinePhone: result.data.EXPO_PUBLIC_HOTLINE_PHONE,
  };
}
