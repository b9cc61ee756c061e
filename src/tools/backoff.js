/** Delay before the next attempt: `baseMs` after `attemptCount` 0 or 1, then doubling up to `maxMs`. */
export const getBackoffDelay = (attemptCount, { baseMs, maxMs }) =>
  Math.min(maxMs, baseMs * 2 ** Math.max(0, attemptCount - 1))
