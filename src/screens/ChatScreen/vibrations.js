// Alternating on and off durations in milliseconds.
export const SENT_VIBRATION = [20]
export const FAILURE_VIBRATION = [60, 80, 60]
