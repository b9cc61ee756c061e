import { toRouteColumns } from './routes'

/** Stores a receipt that the server does not have yet, unless it is known. Returns whether it was new. */
export async function insertReceipt(query, groupId, { messageId, memberId, via, at }) {
  const rows = await query(
    `INSERT INTO receipts (group_id, message_id, member_id, via_internet, via_radio, received_at, needs_upload)
     VALUES (?, ?, ?, ?, ?, ?, 1) ON CONFLICT DO NOTHING RETURNING message_id`,
    [groupId, messageId, memberId, ...toRouteColumns(via), at]
  )
  return rows.length > 0
}

/** Stores the receipts of one log event. Being in the log is the server's confirmation of them. */
export const insertLoggedReceipts = (query, groupId, receipts, at) =>
  query(
    `INSERT INTO receipts (group_id, message_id, member_id, via_internet, via_radio, received_at, needs_upload)
     SELECT ?, value ->> 'messageId', value ->> 'memberId', value ->> 'via' = 'internet', value ->> 'via' = 'radio', ?, 0
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET needs_upload = 0,
       via_internet = max(via_internet, excluded.via_internet), via_radio = max(via_radio, excluded.via_radio)`,
    [groupId, at, JSON.stringify(receipts)]
  )

/** A member's receipt, which arrived by `route`, proves that a message was sent, also when no route acknowledged it. */
export const markMessagesReached = (query, groupId, messageIds, route) =>
  query(
    `UPDATE messages SET state = 'sent', needs_upload = 1 - is_superseded, via_radio = ?
     WHERE id IN (SELECT value FROM json_each(?)) AND +group_id = ? AND state != 'sent'`,
    [Number(route === 'radio'), JSON.stringify(messageIds), groupId]
  )

export async function readReceiptsToUpload(query, groupId, limit) {
  const rows = await query(
    `SELECT message_id, member_id, via_radio FROM receipts INDEXED BY receipts_to_upload
     WHERE needs_upload = 1 AND group_id = ? LIMIT ?`,
    [groupId, limit]
  )
  return rows.map((row) => ({
    messageId: row.message_id,
    memberId: row.member_id,
    via: row.via_radio ? 'radio' : 'internet'
  }))
}

/** Queues for upload again the receipts that `memberId` gave after `receivedAfter`. */
export const requeueReceipts = (query, groupId, memberId, receivedAfter) =>
  query('UPDATE receipts SET needs_upload = 1 WHERE group_id = ? AND member_id = ? AND received_at > ?', [
    groupId,
    memberId,
    receivedAfter
  ])
