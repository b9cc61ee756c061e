import { toEpochSeconds } from '../tools/durations'

/** The member record for an id that has no row yet. */
export const createUnknownMember = (memberId) => ({
  memberId,
  displayName: null,
  source: 'app',
  nodeNumber: null,
  region: null,
  preset: null,
  joinedAt: null,
  hasLeft: false,
  lastHeardAt: null,
  lastPosition: null
})

// `joinedAt` comes from the member's clock and `firstSeenAt` from this phone's, so a member who was known
// before a message was written counts whatever its clock says. `createdAt` is rounded down to seconds.
function hadJoined(member, { isOwn, createdAt, receivedAt }) {
  const wasKnown = member.firstSeenAt <= (isOwn ? receivedAt : createdAt)
  return wasKnown || toEpochSeconds(member.joinedAt) <= toEpochSeconds(createdAt)
}

/** Whether `message` was addressed to `member`, who is still in the group. */
export const isAddressee = (member, message) =>
  member.memberId !== message.senderId && !member.hasLeft && hadJoined(member, message)

/**
 * Splits a message's addressees. `reached` have a receipt, `pending` are app members without one,
 * and `unconfirmable` are companions without one, who are not part of "reached n/m".
 */
export function getReach(message, members) {
  const reached = message.receipts.map((receipt) => ({
    receipt,
    member: members.find(({ memberId }) => memberId === receipt.memberId) ?? createUnknownMember(receipt.memberId)
  }))
  const unconfirmed = members.filter(
    (member) => isAddressee(member, message) && !message.receipts.some(({ memberId }) => memberId === member.memberId)
  )
  return {
    reached,
    pending: unconfirmed.filter(({ source }) => source === 'app'),
    unconfirmable: unconfirmed.filter(({ source }) => source === 'radio')
  }
}
