// Stores what the tracker receives on a group's channel, each packet in one GroupTransaction.
import { decodeRadioMessageId, encodeRadioMessageId, formatUint32 } from '../../protocol/identifiers'
import { sanitizeReceivedName } from '../../protocol/names'
import { createPayload, decodePayload, isMessagePayload } from '../../protocol/payload'
import { findNewlyProven } from '../../protocol/radioRules'
import { readMembers } from '../../store/db/members'
import { findPacketMessageId, insertRadioPacket } from '../../store/db/outgoingMessages'
import { readSyncWindow } from '../../store/db/syncWindow'
import { getHeardChanges, getPositionChanges } from '../../store/members'
import { decodeUtf8, truncateUtf8 } from '../../tools/bytes'
import { toEpochSeconds } from '../../tools/durations'
import { ingestControl, ingestMessage, ingestRadioReceipts, updateOtherMember } from '../ingestion'

// The firmware's limit for a node's long name.
const MAX_NODE_NAME_BYTE_LENGTH = 39

export function getNodeName(node) {
  const name = sanitizeReceivedName(node?.longName ?? node?.shortName ?? '')
  return name && truncateUtf8(name, MAX_NODE_NAME_BYTE_LENGTH)
}

async function storeMessage(transaction, payload) {
  return { ...(await ingestMessage(transaction, payload, { route: 'radio' })), payload }
}

/** Records that a companion was heard. Returns its memberId. */
async function updateCompanion(transaction, packet, node) {
  const { now } = transaction
  const memberId = formatUint32(packet.from)
  await updateOtherMember(transaction, memberId, 'radio', (member) => ({
    source: 'radio',
    nodeNumber: packet.from,
    displayName: getNodeName(node) ?? member.displayName,
    ...getHeardChanges(member, packet.receivedAt ?? now, now),
    ...getPositionChanges(member, packet.position, { route: 'radio', now })
  }))
  return memberId
}

async function receiveCompanionText(transaction, packet, node, text) {
  const { query, group, now } = transaction
  const memberId = await updateCompanion(transaction, packet, node)

  // A reply or a reaction is the only proof that a companion has a message.
  const answeredId = packet.replyId && (await findPacketMessageId(query, group.id, packet.replyId))
  if (answeredId) await ingestRadioReceipts(transaction, memberId, [answeredId])
  if (packet.isReaction || text.trim() === '') return null

  const payload = createPayload({
    b: text,
    i: encodeRadioMessageId(memberId, packet.packetId),
    t: toEpochSeconds(packet.receivedAt ?? now),
    k: 'r',
    n: getNodeName(node) ?? undefined
  })
  return storeMessage(transaction, payload)
}

/** Returns the stored message as `{ id, isNew, payload }`, or null for a reaction or a blank text. */
export async function receiveText(transaction, packet, node) {
  const text = decodeUtf8(packet.payload)
  const payload = decodePayload(text)
  if (!payload || !isMessagePayload(payload)) return receiveCompanionText(transaction, packet, node, text)

  const message = await storeMessage(transaction, payload)
  await insertRadioPacket(transaction.query, transaction.group.id, packet.packetId, message.id)
  return message
}

/** A position belongs to the member whose tracker sent it, or else to a companion. */
export async function receivePosition(transaction, packet, node) {
  const { query, group, now } = transaction
  const owners = (await readMembers(query, group.id)).filter(
    ({ source, nodeNumber }) => source === 'app' && nodeNumber === packet.from
  )
  if (owners.length === 0) return updateCompanion(transaction, packet, node)

  // A tracker that was handed on belongs to whoever named it last.
  const [owner] = owners.sort((first, second) => first.hasLeft - second.hasLeft || second.profileAt - first.profileAt)
  if (owner.hasLeft) return
  await updateOtherMember(transaction, owner.memberId, 'radio', (member) => ({
    ...getHeardChanges(member, packet.receivedAt ?? now, now),
    ...getPositionChanges(member, packet.position, { route: 'radio', now })
  }))
}

/** Each statement in a frame that a member has some messages: `{ memberId, authorId, ranges }`. */
function listProofs({ senderId, records }) {
  return records.flatMap((record) => {
    if (record.type === 'holdings') return { ...record, memberId: senderId }
    if (record.type === 'receipts') return record
    if (record.type !== 'message') return []
    const { senderId: authorId, counter } = decodeRadioMessageId(record.payload.i)
    return { memberId: senderId, authorId, ranges: [[counter, counter]] }
  })
}

/** Stores a private-port frame. Returns its messages, each as `{ id, isNew, payload }`. */
export async function receiveFrame(transaction, frame, { receivedAt, readCachedWindow }) {
  const { query, group, now } = transaction
  const messages = []
  for (const { type, payload } of frame.records.filter((record) => record.payload)) {
    if (type === 'message') messages.push(await storeMessage(transaction, payload))
    else await ingestControl(transaction, payload, { route: 'radio' })
  }
  await updateOtherMember(transaction, frame.senderId, 'radio', (member) =>
    getHeardChanges(member, receivedAt ?? now, now)
  )

  const proofs = listProofs(frame).filter(({ memberId }) => memberId !== group.memberId)
  if (proofs.length === 0) return messages
  const hasNewMessage = messages.some(({ isNew }) => isNew)
  const syncMessages = await (hasNewMessage ? readSyncWindow(query, group.id, now) : readCachedWindow(query))
  for (const { memberId, ...statement } of proofs) {
    const messageIds = findNewlyProven(syncMessages, memberId, statement).map(({ id }) => id)
    await ingestRadioReceipts(transaction, memberId, messageIds)
  }
  return messages
}
