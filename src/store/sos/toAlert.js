// How far the author's clock was ahead of this phone's: a message cannot arrive before it is sent.
const getClockLeadMs = (message) => Math.max(0, message.createdAt - message.receivedAt)
export const getSentAt = (message) => message.createdAt - getClockLeadMs(message)

/** What the banner and the SOS screens show of a session. `card` is its chat row, and `lastMessage` its newest alert. */
export function toAlert({ lastMessage, card, cancel, sentCount, replies }) {
  const { groupId, senderId: memberId, sosCounter } = lastMessage
  return {
    key: `${groupId}:${memberId}:${sosCounter}`,
    groupId,
    memberId,
    sosCounter,
    isOwn: lastMessage.isOwn,
    counter: lastMessage.counter,
    alertCount: card.sos?.alertCount ?? 0,
    sentCount,
    position: card.position && { ...card.position, at: card.position.at - getClockLeadMs(lastMessage) },
    routes: card.routes,
    startedAt: getSentAt(card),
    sentAt: getSentAt(lastMessage),
    updatedAt: lastMessage.receivedAt,
    isCancelled: cancel !== null,
    cancel,
    /** For `getReach`: the newest alert, with the receipts of all alerts. */
    message: { ...lastMessage, receipts: card.receipts },
    replies
  }
}
