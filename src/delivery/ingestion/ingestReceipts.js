import { insertLoggedReceipts, insertReceipt, markMessagesReached } from '../../store/db/receipts'
import { getHeardChanges, updateMember } from '../../store/members'

async function markReached({ query, group, changedIds }, messageIds, route) {
  if (messageIds.length === 0) return
  await markMessagesReached(query, group.id, messageIds, route)
  messageIds.forEach((messageId) => changedIds.add(messageId))
}

/** Stores the receipts of an event that the server logged at `storedAt`. */
export async function ingestLoggedReceipts(transaction, receipts, storedAt) {
  const { query, group, now } = transaction
  await insertLoggedReceipts(query, group.id, receipts, storedAt)
  await markReached(transaction, [...new Set(receipts.map(({ messageId }) => messageId))], 'internet')

  // A radio receipt may have been uploaded by another member, long after its own member was last heard.
  const memberIds = new Set(receipts.filter(({ via }) => via === 'internet').map(({ memberId }) => memberId))
  memberIds.delete(group.memberId)
  for (const memberId of memberIds) {
    await updateMember(transaction, memberId, (member, { isNew }) => !isNew && getHeardChanges(member, storedAt, now))
  }
}

/** Stores proof, received by radio, that `memberId` has the messages `messageIds`. */
export async function ingestRadioReceipts(transaction, memberId, messageIds) {
  const { query, group, now } = transaction
  const newIds = []
  for (const messageId of messageIds) {
    if (await insertReceipt(query, group.id, { messageId, memberId, via: 'radio', at: now })) newIds.push(messageId)
  }
  await markReached(transaction, newIds, 'radio')
}
