const COMPLETION_PATTERN = /^Q([1-4]) (\d{4})$/;

interface Completion {
  year: number;
  quarter: number;
}

/** Parses the API's `Q3 2026`; returns null for any other text. */
export function parseCompletion(completion: string): Completion | null {
  const match = COMPLETION_PATTERN.exec(completion);
  return match && { year: Number(match[2]), quarter: Number(match[1]) };
}
