import { MINUTE_MS } from '../../tools/durations'
import { toChatRows } from '../db/chatRows'
import { readMessages, SESSION_FILTER } from '../db/messages'
import { getSentAt, toAlert } from './toAlert'

export const SOS_REPLY_KEYS = ['on_my_way', 'called_112']

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS

/** Each member's last reply of each kind. One that was written before the SOS and arrived late does not answer it. */
async function readReplies(query, firstMessage) {
  const messages = await readMessages(
    query,
    `group_id = ? AND arrival_index > ? AND kind = 'quick' AND sender_id != ? AND created_at >= ?
     AND json_extract(payload, '$.q') IN (SELECT value FROM json_each(?))`,
    [
      firstMessage.groupId,
      firstMessage.arrivalIndex,
      firstMessage.senderId,
      getSentAt(firstMessage) - CLOCK_TOLERANCE_MS,
      JSON.stringify(SOS_REPLY_KEYS)
    ]
  )
  return [...new Map(messages.map((message) => [`${message.senderId}:${message.quickKey}`, message])).values()]
}

async function readSosAlert(query, groupId, memberId, sosCounter) {
  const session = [groupId, memberId, sosCounter]
  const [cancel = null] = await readMessages(query, `${SESSION_FILTER} AND kind = 'sos_cancel'`, session)
  const [newestAlert] = await readMessages(
    query,
    `${SESSION_FILTER} AND kind = 'sos' ORDER BY counter DESC LIMIT 1`,
    session
  )
  const [{ sent_count: sentCount }] = await query(
    `SELECT count(*) AS sent_count FROM messages WHERE ${SESSION_FILTER} AND kind = 'sos' AND state = 'sent'`,
    session
  )
  // The cancel can be the only message of its session that has arrived.
  const lastMessage = newestAlert ?? cancel
  const [card] = await toChatRows(query, [lastMessage])

  return toAlert({ lastMessage, card, cancel, sentCount, replies: cancel ? [] : await readReplies(query, card) })
}

/**
 * Reads the latest SOS session of each member of the group. A phone runs one session at a time, so
 * a later one proves that the earlier ones were cancelled, even when their cancel was lost.
 */
export async function readSosAlerts(query, groupId) {
  const sessions = await query(
    `SELECT sender_id, max(sos_counter) AS sos_counter FROM messages
     WHERE group_id = ? AND sos_counter IS NOT NULL GROUP BY sender_id`,
    [groupId]
  )
  const alerts = []
  for (const session of sessions) {
    alerts.push(await readSosAlert(query, groupId, session.sender_id, session.sos_counter))
  }
  return alerts
}
