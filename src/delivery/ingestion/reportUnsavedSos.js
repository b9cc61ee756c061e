import { unsavedSosReceived } from '../../store/messages'
import { HOUR_MS, SECOND_MS } from '../../tools/durations'

// The log is not advancing, so the cancel of an older alert may never be read.
const MAX_ALERT_AGE_MS = HOUR_MS

/** Publishes the SOS alerts and cancels among `payloads`, which cannot be stored yet. They get no receipt. */
export function reportUnsavedSos({ platform, store }, { groupId, payloads, route }) {
  const receivedAt = platform.clock.now()
  for (const payload of payloads) {
    const isRecentSos = payload?.x !== undefined && receivedAt - payload.t * SECOND_MS < MAX_ALERT_AGE_MS
    if (isRecentSos) store.dispatch(unsavedSosReceived({ groupId, payload, route, receivedAt }))
  }
}
