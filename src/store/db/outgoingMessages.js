// The delivery state of messages that still have to leave by a route: this phone's own, and those it forwards.

/** The next message to upload, apart from `excludedIds`: the newest SOS message, else the oldest other one. */
export async function readNextUpload(query, excludedIds) {
  for (const [isNotSos, direction] of [
    [0, 'DESC'],
    [1, 'ASC']
  ]) {
    const [row] = await query(
      `SELECT id, group_id, payload, state FROM messages
       WHERE needs_upload = 1 AND (sos_counter IS NULL) = ? AND id NOT IN (SELECT value FROM json_each(?))
       ORDER BY arrival_index ${direction} LIMIT 1`,
      [isNotSos, JSON.stringify(excludedIds)]
    )
    if (row) return { id: row.id, groupId: row.group_id, payload: JSON.parse(row.payload), state: row.state }
  }
  return null
}

/** The messages of a group that wait for a text-port copy and were queued after `queuedAfter`, oldest first. */
export async function readRadioQueue(query, groupId, queuedAfter) {
  const rows = await query(
    `SELECT id, is_own, sos_counter, text_copy_count FROM messages INDEXED BY messages_to_transmit
     WHERE needs_radio = 1 AND group_id = ? AND queued_at > ? ORDER BY arrival_index`,
    [groupId, queuedAfter]
  )
  return rows.map((row) => ({
    id: row.id,
    isOwn: row.is_own === 1,
    isSos: row.sos_counter !== null,
    textCopyCount: row.text_copy_count
  }))
}

/** The payload of a message that still waits for a text-port copy, or null. */
export async function readRadioPayload(query, messageId) {
  const [row] = await query('SELECT payload FROM messages WHERE id = ? AND needs_radio = 1', [messageId])
  return row ? JSON.parse(row.payload) : null
}

/** Adds `delta` to the attempts that may have left the phone. Returns false when the message was cancelled. */
export async function countAttempt(query, messageId, delta = 1) {
  const rows = await query('UPDATE messages SET attempt_count = attempt_count + ? WHERE id = ? RETURNING id', [
    delta,
    messageId
  ])
  return rows.length > 0
}

export const countTextCopy = (query, messageId, maxCopyCount) =>
  query(
    `UPDATE messages SET text_copy_count = text_copy_count + 1, needs_radio = needs_radio AND text_copy_count + 1 < ?
     WHERE id = ?`,
    [maxCopyCount, messageId]
  )

export const removeFromRadioQueue = (query, messageIds) =>
  query('UPDATE messages SET needs_radio = 0 WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(messageIds)
  ])

// An SOS alert or cancel never fails.
const EXPIRABLE_FILTER = "state = 'queued' AND sos_counter IS NULL"

/** The `queuedAt` and `groupId` of the message that has been queued the longest, or null. */
export async function readOldestQueued(query) {
  const [row] = await query(
    `SELECT group_id, queued_at FROM messages WHERE ${EXPIRABLE_FILTER} ORDER BY queued_at LIMIT 1`
  )
  return row ? { groupId: row.group_id, queuedAt: row.queued_at } : null
}

/** Fails the group's messages that were queued at `cutoffTime` or earlier, and returns their ids. */
export async function failQueuedMessages(query, groupId, cutoffTime) {
  const rows = await query(
    `UPDATE messages INDEXED BY queued_messages SET state = 'failed', needs_upload = 0, needs_radio = 0
     WHERE ${EXPIRABLE_FILTER} AND queued_at <= ? AND group_id = ? RETURNING id`,
    [cutoffTime, groupId]
  )
  return rows.map(({ id }) => id)
}

export const requeueFailedMessage = (query, { id, isTooLongForRadio }, now) =>
  query(
    `UPDATE messages SET state = 'queued', queued_at = ?, needs_upload = 1, needs_radio = ?, text_copy_count = 0
     WHERE id = ? AND state = 'failed'`,
    [now, Number(!isTooLongForRadio), id]
  )

export const deleteMessage = (query, messageId) => query('DELETE FROM messages WHERE id = ?', [messageId])

/** Queues for upload again the messages that the server had, and that this phone stored after `receivedAfter`. */
export const requeueUploads = (query, groupId, receivedAfter) =>
  query(
    `UPDATE messages SET needs_upload = 1
     WHERE group_id = ? AND is_history = 0 AND via_internet = 1 AND is_superseded = 0 AND received_at > ?`,
    [groupId, receivedAfter]
  )

export const insertRadioPacket = (query, groupId, packetId, messageId) =>
  query('INSERT OR IGNORE INTO radio_packets (group_id, packet_id, message_id) VALUES (?, ?, ?)', [
    groupId,
    packetId,
    messageId
  ])

/** The id of the message that the text-port packet `packetId` carried, or null. */
export async function findPacketMessageId(query, groupId, packetId) {
  const [row] = await query('SELECT message_id FROM radio_packets WHERE group_id = ? AND packet_id = ?', [
    groupId,
    packetId
  ])
  return row?.message_id ?? null
}
