import { decodeRadioMessageId, deriveMessageId } from '../../protocol/identifiers'
import { sanitizeReceivedName } from '../../protocol/names'
import { getPayloadPosition } from '../../protocol/payload'
import { confirmRoute, insertMessage } from '../../store/db/messages'
import { insertReceipt } from '../../store/db/receipts'
import { getHeardChanges, getPositionChanges } from '../../store/members'
import { SECOND_MS } from '../../tools/durations'
import { updateOtherMember } from './ingestControl'

function updateAuthor(transaction, senderId, payload, route) {
  const { now } = transaction
  const createdAt = payload.t * SECOND_MS
  return updateOtherMember(transaction, senderId, route, (member, { isNew }) => ({
    ...(isNew && { source: payload.k === 'r' ? 'radio' : 'app', joinedAt: Math.min(createdAt, now) }),
    ...(payload.n && { displayName: member.displayName ?? sanitizeReceivedName(payload.n) }),
    ...getHeardChanges(member, createdAt, now),
    ...getPositionChanges(member, getPayloadPosition(payload), { route, now })
  }))
}

/** Stores a message that arrived by `route`, with this member's receipt for it. Returns `{ id, isNew }`. */
export async function ingestMessage(transaction, payload, { route, isHistory = false }) {
  const { query, group, now, isChatVisible, changedIds, arrivedIds } = transaction
  const id = deriveMessageId(group.id, payload)
  const { senderId } = decodeRadioMessageId(payload.i)
  const isOwn = senderId === group.memberId

  const message = { groupId: group.id, id, payload, route, receivedAt: now, isOwn, isHistory, isVisible: isChatVisible }
  const isNew = await insertMessage(query, message)
  if (isNew || (await confirmRoute(query, id, route))) changedIds.add(id)

  if (isNew && !isOwn) {
    arrivedIds.add(id)
    await updateAuthor(transaction, senderId, payload, route)
    if (!isHistory)
      await insertReceipt(query, group.id, { messageId: id, memberId: group.memberId, via: route, at: now })
  }
  return { id, isNew }
}
