import { decodeRadioMessageId, deriveMessageId } from '../../protocol/identifiers'
import { encodePayload, getPayloadPosition, isTooLongForRadio, MESSAGE_KINDS } from '../../protocol/payload'
import { MAX_TEXT_COPY_AGE_MS } from '../../protocol/radioRules'
import { MINUTE_MS, SECOND_MS } from '../../tools/durations'
import { toRouteColumns, toRoutes } from './routes'

// A message that arrives later than this shows its delay.
const MAX_UNREPORTED_DELAY_MS = 5 * MINUTE_MS

const RECEIPTS_COLUMN = `(
  SELECT json_group_array(json_object(
    'member_id', member_id, 'via_internet', via_internet, 'via_radio', via_radio, 'received_at', received_at
  ))
  FROM receipts
  WHERE group_id = messages.group_id AND message_id = messages.id AND member_id != messages.sender_id
) AS receipts`

const toReceipt = (row) => ({ memberId: row.member_id, routes: toRoutes(row), at: row.received_at })

function toMessage(row) {
  const payload = JSON.parse(row.payload)
  const position = getPayloadPosition(payload)
  const delayMs = row.received_at - row.created_at
  return {
    id: row.id,
    arrivalIndex: row.arrival_index,
    groupId: row.group_id,
    senderId: row.sender_id,
    counter: row.counter,
    isOwn: row.is_own === 1,
    kind: row.kind,
    body: payload.b,
    quickKey: payload.q ?? null,
    position,
    isLocationUnavailable: row.kind === 'location' && (position === null || payload.f !== undefined),
    createdAt: row.created_at,
    receivedAt: row.received_at,
    delayMs: delayMs > MAX_UNREPORTED_DELAY_MS && row.is_history === 0 ? delayMs : 0,
    routes: toRoutes(row),
    state: row.state,
    isCancellable: row.state !== 'sent' && row.attempt_count === 0 && row.sos_counter === null,
    isHistory: row.is_history === 1,
    isListed: row.is_listed === 1,
    isUnread: row.is_unread === 1,
    isTooLongForRadio: isTooLongForRadio(payload),
    receipts: JSON.parse(row.receipts)
      .map(toReceipt)
      .sort((first, second) => first.at - second.at),
    sosCounter: row.sos_counter,
    sos: null
  }
}

/** The Message for another member's `payload` that has no row. */
export function toUnsavedMessage({ groupId, payload, route, receivedAt }) {
  const { senderId, counter } = decodeRadioMessageId(payload.i)
  return toMessage({
    id: deriveMessageId(groupId, payload),
    group_id: groupId,
    sender_id: senderId,
    counter,
    kind: MESSAGE_KINDS[payload.k],
    sos_counter: payload.x ?? null,
    payload: encodePayload(payload),
    created_at: payload.t * SECOND_MS,
    received_at: receivedAt,
    [`via_${route}`]: 1,
    state: 'sent',
    receipts: '[]'
  })
}

/** The stored messages that match `whereSql` (which may end in ORDER BY and LIMIT), in arrival order. */
export async function readMessages(query, whereSql, params) {
  const rows = await query(`SELECT *, ${RECEIPTS_COLUMN} FROM messages WHERE ${whereSql}`, params)
  return rows.map(toMessage).sort((first, second) => first.arrivalIndex - second.arrivalIndex)
}

export const readMessagesById = (query, messageIds) =>
  readMessages(query, 'id IN (SELECT value FROM json_each(?))', [JSON.stringify([...messageIds])])

/** Selects one SOS session. Its parameters are `[groupId, senderId, sosCounter]`. */
export const SESSION_FILTER = 'group_id = ? AND sender_id = ? AND sos_counter = ?'

async function hasSosMessage(query, session, kind) {
  const rows = await query(`SELECT 1 FROM messages WHERE ${SESSION_FILTER} AND kind = ? LIMIT 1`, [...session, kind])
  return rows.length > 0
}

/** A newer alert replaces older ones on both routes. After the cancel, no alert is shown to companions. */
async function dequeueSosAlerts(query, session) {
  const alertFilter = `${SESSION_FILTER} AND kind = 'sos' AND is_superseded = 0`
  await query(
    `UPDATE messages SET is_superseded = 1, needs_upload = 0, needs_radio = 0
     WHERE ${alertFilter} AND counter < (SELECT max(counter) FROM messages WHERE ${alertFilter})`,
    [...session, ...session]
  )
  if (await hasSosMessage(query, session, 'sos_cancel')) {
    await query(`UPDATE messages SET needs_radio = 0 WHERE ${alertFilter}`, session)
  }
}

/**
 * Stores a message unless its id is known, and returns whether it was new. `route` is how it arrived,
 * or null for one that this phone composed. A message is queued for each route that has not carried it.
 */
export async function insertMessage(
  query,
  { groupId, id, payload, route, receivedAt, isOwn, isHistory = false, isVisible = false }
) {
  const { senderId, counter } = decodeRadioMessageId(payload.i)
  const kind = MESSAGE_KINDS[payload.k]
  const isRecent = receivedAt - payload.t * SECOND_MS <= MAX_TEXT_COPY_AGE_MS
  const isListed = kind !== 'sos' || !(await hasSosMessage(query, [groupId, senderId, payload.x], 'sos'))
  const rows = await query(
    `INSERT INTO messages (
       id, group_id, sender_id, counter, kind, sos_counter, payload, created_at, received_at, queued_at,
       is_own, is_history, is_listed, is_unread, via_internet, via_radio, state, needs_upload, needs_radio
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    [
      id,
      groupId,
      senderId,
      payload.k === 'r' ? null : counter,
      kind,
      payload.x ?? null,
      encodePayload(payload),
      payload.t * SECOND_MS,
      receivedAt,
      receivedAt,
      Number(isOwn),
      Number(isHistory),
      Number(isListed),
      Number(isListed && !isOwn && !isHistory && !isVisible),
      ...toRouteColumns(route),
      route ? 'sent' : 'queued',
      Number(route !== 'internet'),
      Number(route !== 'radio' && payload.k !== 'r' && isRecent && !isHistory && !isTooLongForRadio(payload))
    ]
  )
  if (rows.length > 0 && payload.x !== undefined) await dequeueSosAlerts(query, [groupId, senderId, payload.x])
  return rows.length > 0
}

/** Records proof that `route` has carried a stored message. Returns whether that changed its row. */
export async function confirmRoute(query, messageId, route) {
  const rows = await query(
    route === 'internet'
      ? `UPDATE messages SET state = 'sent', via_internet = 1, needs_upload = 0
         WHERE id = ? AND (via_internet = 0 OR needs_upload = 1) RETURNING id`
      : `UPDATE messages SET state = 'sent', via_radio = 1, needs_radio = 0,
           needs_upload = iif(state = 'failed', 1, needs_upload)
         WHERE id = ? AND (via_radio = 0 OR needs_radio = 1) RETURNING id`,
    [messageId]
  )
  return rows.length > 0
}

export async function markGroupRead(query, groupId) {
  await query('UPDATE messages SET is_unread = 0 WHERE group_id = ? AND is_unread = 1', [groupId])
}
