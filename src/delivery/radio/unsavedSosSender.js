import { encodePayload } from '../../protocol/payload'
import { encodeUtf8 } from '../../tools/bytes'
import { MINUTE_MS } from '../../tools/durations'
import { PRIORITIES } from './transmitQueue'

const RETRY_DELAY_MS = 2 * MINUTE_MS
const MAX_ATTEMPT_COUNT = 30

/** Returns a function that transmits an SOS payload that has no row, until the mesh acknowledges it or a newer one replaces it. */
export function createUnsavedSosSender(queue, groupId) {
  const key = `unsaved:${groupId}`
  let newestPayload = null

  function queueAttempt(payload, attemptCount) {
    async function retryUnlessAcknowledged({ acknowledgement }) {
      const isDone = (await acknowledgement) || payload !== newestPayload || attemptCount >= MAX_ATTEMPT_COUNT
      if (!isDone) queueAttempt(payload, attemptCount + 1)
    }
    const packet = {
      port: 'text',
      payload: encodeUtf8(encodePayload(payload)),
      wantAck: true,
      onSent: (result) => void retryUnlessAcknowledged(result)
    }
    queue.remove(key)
    queue.add({ key, groupId, priority: PRIORITIES.sos, prepare: () => packet }, attemptCount > 1 ? RETRY_DELAY_MS : 0)
  }

  return (payload) => {
    newestPayload = payload
    queueAttempt(payload, 1)
  }
}
