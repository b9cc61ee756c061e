import { decodeRadioMessageId } from '../../protocol/identifiers'
import { MAX_RADIO_BYTE_LENGTH } from '../../protocol/payload'
import { DAY_MS } from '../../tools/durations'

// Radio sync covers a group's newest messages only, so its cost does not follow the history.
const MAX_SYNC_MESSAGE_COUNT = 300
export const MAX_SYNC_AGE_MS = 3 * DAY_MS
// A companion's packet ids are random, so each of its texts takes a range of its own in a frame.
const MAX_COMPANION_TEXT_COUNT = 6

/**
 * @typedef {object} SyncMessage
 * @property {string} id
 * @property {string} senderId
 * @property {number} counter For a companion's text, its packet id.
 * @property {number} createdAt
 * @property {number} receivedAt
 * @property {boolean} isOwn
 * @property {boolean} isSos An alert or a cancel.
 * @property {boolean} isHistory
 * @property {boolean} isFailed
 * @property {boolean} isTransmittable It fits a radio packet, and no newer SOS alert has replaced it.
 * @property {boolean} awaitsTextCopy Its first radio copy, which belongs on the text port, is still queued.
 * @property {string[]} holderIds The members with a receipt.
 */

function isWithinCompanionLimit(row, index, rows) {
  if (row.counter !== null) return true
  return (
    rows.slice(index).filter(({ sender_id: senderId }) => senderId === row.sender_id).length <= MAX_COMPANION_TEXT_COUNT
  )
}

/** @returns {Promise<SyncMessage[]>} The group's recent messages, oldest first. */
export async function readSyncWindow(query, groupId, now) {
  const rows = await query(
    `SELECT id, sender_id, counter, created_at, received_at, is_own, is_history, sos_counter, state,
       iif(counter IS NULL, payload ->> 'i', NULL) AS companion_message_id,
       is_superseded = 0 AND length(CAST(payload AS BLOB)) <= ? AS is_transmittable,
       needs_radio AND text_copy_count = 0 AS awaits_text_copy,
       (SELECT group_concat(member_id) FROM receipts WHERE group_id = recent.group_id AND message_id = recent.id) AS holder_ids
     FROM (SELECT * FROM messages WHERE group_id = ? ORDER BY arrival_index DESC LIMIT ?) AS recent
     WHERE queued_at > ?
     ORDER BY arrival_index`,
    [MAX_RADIO_BYTE_LENGTH, groupId, MAX_SYNC_MESSAGE_COUNT, now - MAX_SYNC_AGE_MS]
  )
  return rows.filter(isWithinCompanionLimit).map((row) => ({
    id: row.id,
    senderId: row.sender_id,
    counter: row.counter ?? decodeRadioMessageId(row.companion_message_id).counter,
    createdAt: row.created_at,
    receivedAt: row.received_at,
    isOwn: row.is_own === 1,
    isSos: row.sos_counter !== null,
    isHistory: row.is_history === 1,
    isFailed: row.state === 'failed',
    isTransmittable: row.is_transmittable === 1,
    awaitsTextCopy: row.awaits_text_copy === 1,
    holderIds: row.holder_ids?.split(',') ?? []
  }))
}

export async function readPayload(query, messageId) {
  const [row] = await query('SELECT payload FROM messages WHERE id = ?', [messageId])
  return row ? JSON.parse(row.payload) : null
}
