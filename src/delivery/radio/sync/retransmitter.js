import { readPayload } from '../../../store/db/syncWindow'
import { PRIORITIES } from '../transmitQueue'
import { MAX_RETRANSMISSION_COUNT, RETRANSMISSION_COOLDOWN_MS, RETRANSMISSION_DELAY } from './timing'

/** Sends messages again on the private port, which companions do not see, a bounded number of times. */
export function createRetransmitter({ platform: { clock }, database }, createBatcher) {
  const sosBatcher = createBatcher(PRIORITIES.sos)
  const messageBatcher = createBatcher(PRIORITIES.retransmission)
  const sentCounts = new Map()
  // When each message was last on air, from this phone or another.
  const lastCopyTimes = new Map()
  const requesterIds = new Map()

  const isQueued = (id) => sosBatcher.has(id) || messageBatcher.has(id)
  const isCoolingDown = (id) =>
    Math.abs(clock.now() - (lastCopyTimes.get(id) ?? -Infinity)) < RETRANSMISSION_COOLDOWN_MS
  const isExhausted = (id) => sentCounts.get(id) >= MAX_RETRANSMISSION_COUNT

  async function createRecords(id, messages) {
    const message = messages.find((candidate) => candidate.id === id)
    const isNeeded = [...requesterIds.get(id)].some((memberId) => !message?.holderIds.includes(memberId))
    if (!message?.isTransmittable || !isNeeded) return []
    return [{ type: 'message', payload: await readPayload(database.query, id) }]
  }

  return {
    /** Whether asking a member about `message` would achieve nothing now. */
    isPending: ({ id, awaitsTextCopy }) => awaitsTextCopy || isQueued(id) || isCoolingDown(id) || isExhausted(id),

    retransmit({ id, isSos, awaitsTextCopy }, memberId, hopLimit) {
      if (awaitsTextCopy || isCoolingDown(id) || isExhausted(id)) return
      requesterIds.set(id, new Set([...(isQueued(id) ? requesterIds.get(id) : []), memberId]))
      const item = {
        key: id,
        hopLimit,
        createRecords: ({ messages }) => createRecords(id, messages),
        onSent() {
          sentCounts.set(id, (sentCounts.get(id) ?? 0) + 1)
          lastCopyTimes.set(id, clock.now())
        }
      }
      const batcher = isSos ? sosBatcher : messageBatcher
      batcher.add(item, RETRANSMISSION_DELAY)
    },

    /** Another member has transmitted the message. */
    handleCopy(id) {
      lastCopyTimes.set(id, clock.now())
      sosBatcher.remove(id)
      messageBatcher.remove(id)
    }
  }
}
