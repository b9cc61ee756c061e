import { readMessages, SESSION_FILTER } from './messages'
import { toRoutes } from './routes'

/**
 * The one row that the chat shows for an SOS session, with its newest position and all its receipts.
 * Null when only the session's cancel has arrived.
 */
async function readSosCard(query, { groupId, senderId, sosCounter }) {
  const session = [groupId, senderId, sosCounter]
  const alertFilter = `${SESSION_FILTER} AND kind = 'sos'`
  const [card] = await readMessages(query, `${alertFilter} AND is_listed = 1`, session)
  if (!card) return null

  const [newestAlert] = await readMessages(query, `${alertFilter} AND is_superseded = 0`, session)
  const [totals] = await query(
    `SELECT sum(kind = 'sos') AS alert_count, max(kind = 'sos_cancel') AS is_cancelled,
       max(kind = 'sos' AND state = 'sent') AS is_sent,
       max(kind = 'sos' AND via_internet) AS via_internet, max(kind = 'sos' AND via_radio) AS via_radio
     FROM messages WHERE ${SESSION_FILTER}`,
    session
  )
  const receiptRows = await query(
    `SELECT member_id, max(via_internet) AS via_internet, max(via_radio) AS via_radio, min(received_at) AS at
     FROM receipts
     WHERE group_id = ? AND member_id != ? AND message_id IN (SELECT id FROM messages WHERE ${alertFilter})
     GROUP BY member_id ORDER BY at`,
    [groupId, senderId, ...session]
  )
  return {
    ...card,
    position: newestAlert.position ?? card.position,
    state: totals.is_sent ? 'sent' : 'queued',
    routes: toRoutes(totals),
    receipts: receiptRows.map((row) => ({ memberId: row.member_id, routes: toRoutes(row), at: row.at })),
    sos: { isCancelled: totals.is_cancelled === 1, alertCount: totals.alert_count, updatedAt: newestAlert.createdAt }
  }
}

/** The chat rows that show `messages`: each message itself, except that SOS alerts become their session's card. */
export async function toChatRows(query, messages) {
  const rows = messages.filter(({ kind }) => kind !== 'sos')
  const sosMessages = messages.filter(({ sosCounter }) => sosCounter !== null)
  const sessions = new Map(sosMessages.map((message) => [`${message.senderId}:${message.sosCounter}`, message]))
  for (const message of sessions.values()) {
    const card = await readSosCard(query, message)
    if (card) rows.push(card)
  }
  return rows.sort((first, second) => first.arrivalIndex - second.arrivalIndex)
}

/** Up to `rowCount` chat rows that arrived before `beforeIndex`, oldest first. */
export async function readChatPage(query, groupId, { rowCount, beforeIndex = Number.MAX_SAFE_INTEGER }) {
  const messages = await readMessages(
    query,
    'group_id = ? AND is_listed = 1 AND arrival_index < ? ORDER BY arrival_index DESC LIMIT ?',
    [groupId, beforeIndex, rowCount + 1]
  )
  const rows = []
  for (const message of messages.slice(-rowCount)) {
    rows.push(message.kind === 'sos' ? await readSosCard(query, message) : message)
  }
  return { rows, hasOlder: messages.length > rowCount }
}

export async function countUnreadMessages(query, groupId) {
  const [{ unread_count: unreadCount }] = await query(
    'SELECT count(*) AS unread_count FROM messages WHERE group_id = ? AND is_unread = 1',
    [groupId]
  )
  return unreadCount
}

/** What the chat list shows for a group. */
export async function readChatSummary(query, groupId) {
  const { rows } = await readChatPage(query, groupId, { rowCount: 1 })
  return { lastMessage: rows[0] ?? null, unreadCount: await countUnreadMessages(query, groupId) }
}
