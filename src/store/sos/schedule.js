import { MINUTE_MS } from '../../tools/durations'

const INITIAL_INTERVAL_MS = MINUTE_MS
const LATER_INTERVAL_MS = 5 * MINUTE_MS
const INITIAL_REPEAT_COUNT = 10
const MISSED_REPEAT_COUNT = 3

/** An SOS that has been silent for this long can be hidden from the banner. */
export const HIDEABLE_SILENCE_MS = 20 * MINUTE_MS

/** Time between alert number `alertCount` (from 1) and the next one. */
export function getSosIntervalMs(alertCount) {
  const repeatCount = alertCount - 1
  return repeatCount < INITIAL_REPEAT_COUNT ? INITIAL_INTERVAL_MS : LATER_INTERVAL_MS
}

export function getNextSosTime(session) {
  return session.lastAlertAt + getSosIntervalMs(session.alertCount)
}

/** A clock that is behind the last alert was set back, so the elapsed time is unknown: repeat now. */
export function isSosRepeatDue(session, now) {
  return now >= getNextSosTime(session) || now < session.lastAlertAt
}

/** Whether several repeats of an incoming `alert` are overdue. */
export function isSosSilent(alert, now) {
  return now - alert.updatedAt >= MISSED_REPEAT_COUNT * getSosIntervalMs(alert.alertCount)
}
