const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns a delay that doubles with `retryCount`. Up to half of it is random, so that phones do
 * not all return at once after an outage.
 */
export function getBackoffDelayMs(retryCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
