import { readPayload } from '../../../store/db/syncWindow'
import { PRIORITIES } from '../transmitQueue'
import { createProbeItem } from './outgoingItems'
import { MAX_RETRANSMISSION_COUNT, RETRANSMISSION_COOLDOWN_MS, RETRANSMISSION_DELAY } from './timing'

/** Sends messages again on the private port, which companions do not see, a bounded number of times. */
export function createRetransmitter({ platform: { clock }, database }, createBatcher) {
  const sosBatcher = createBatcher(PRIORITIES.sos)
  const messageBatcher = createBatcher(PRIORITIES.retransmission)
  // By message id: `{ sentCount, lastCopyTime, requesterIds }`. A copy from another phone counts for the time.
  const attempts = new Map()

  function getAttempts(id) {
    if (!attempts.has(id)) attempts.set(id, { sentCount: 0, lastCopyTime: -Infinity, requesterIds: new Set() })
    return attempts.get(id)
  }

  const isQueued = ({ id }) => sosBatcher.has(id) || messageBatcher.has(id)
  const isExhausted = ({ id }) => getAttempts(id).sentCount >= MAX_RETRANSMISSION_COUNT
  const isCoolingDown = ({ id }) => Math.abs(clock.now() - getAttempts(id).lastCopyTime) < RETRANSMISSION_COOLDOWN_MS
  const isHeldBack = (message) => message.awaitsTextCopy || isCoolingDown(message) || isExhausted(message)

  async function createRecords(id, messages) {
    const message = messages.find((candidate) => candidate.id === id)
    const isNeeded = [...getAttempts(id).requesterIds].some((memberId) => !message?.holderIds.includes(memberId))
    if (!message?.isTransmittable || !isNeeded) return []
    return [{ type: 'message', payload: await readPayload(database.query, id) }]
  }

  function retransmit(message, memberId, hopLimit) {
    if (isHeldBack(message)) return
    const messageAttempts = getAttempts(message.id)
    if (!isQueued(message)) messageAttempts.requesterIds.clear()
    messageAttempts.requesterIds.add(memberId)

    const item = {
      key: message.id,
      hopLimit,
      createRecords: ({ messages }) => createRecords(message.id, messages),
      onSent() {
        messageAttempts.sentCount += 1
        messageAttempts.lastCopyTime = clock.now()
      }
    }
    const batcher = message.isSos ? sosBatcher : messageBatcher
    batcher.add(item, RETRANSMISSION_DELAY)
  }

  return {
    retransmit,
    isExhausted,
    /** Whether asking a member about `message` would achieve nothing now. */
    isPending: (message) => isQueued(message) || isHeldBack(message),

    /** Sends `messages` to a member who may already have them, with a request that it answers either way. */
    push(messages, memberId) {
      messages.forEach((message) => retransmit(message, memberId, 0))
      messageBatcher.add(
        createProbeItem(memberId, 0, () => false),
        RETRANSMISSION_DELAY
      )
    },

    /** Another member has transmitted the message. */
    handleCopy(id) {
      getAttempts(id).lastCopyTime = clock.now()
      sosBatcher.remove(id)
      messageBatcher.remove(id)
    }
  }
}
