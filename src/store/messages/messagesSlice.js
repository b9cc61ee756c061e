import { createAction, createSelector, createSlice } from '@reduxjs/toolkit'

import { getReach } from '../../protocol/reach'
import { groupRemoved, selectGroups } from '../groups/groupsSlice'
import { selectAllMembers } from '../members/membersSlice'

const EMPTY_SUMMARY = { lastMessage: null, unreadCount: 0 }

/** Other members' messages, `{ groupId, messages }`, after their first ingestion has been committed. */
export const messagesArrived = createAction('messages/messagesArrived')

/** An SOS alert or cancel, `{ groupId, payload, route, receivedAt }`, that arrived and could not be stored. */
export const unsavedSosReceived = createAction('messages/unsavedSosReceived')

const findFirstUnreadId = (rows) => rows.find(({ isUnread }) => isUnread)?.id ?? null

function storeRows(state, rows) {
  rows.forEach((row) => (state.byId[row.id] = row))
  return rows.map(({ id }) => id)
}

function unloadChat(state, groupId) {
  state.chats[groupId]?.messageIds.forEach((id) => delete state.byId[id])
  delete state.chats[groupId]
}

function updateChat(state, chat, { rows, removedIds }) {
  const lastIndex = state.byId[chat.messageIds.at(-1)]?.arrivalIndex ?? 0
  for (const row of rows) {
    const isNew = row.arrivalIndex > lastIndex
    if (isNew) chat.messageIds.push(row.id)
    if (isNew || row.id in state.byId) state.byId[row.id] = row
  }
  for (const id of removedIds.filter((removedId) => removedId in state.byId)) {
    chat.messageIds.splice(chat.messageIds.indexOf(id), 1)
    delete state.byId[id]
  }
}

// Holds one summary per group and the loaded pages of open chats. The full history stays in SQLite.
const messagesSlice = createSlice({
  name: 'messages',
  initialState: { summaries: {}, chats: {}, byId: {} },
  reducers: {
    messagesChanged(state, { payload: { groupId, summary, rows = [], removedIds = [] } }) {
      const chat = state.chats[groupId]
      if (chat) updateChat(state, chat, { rows, removedIds })
      // Messages that arrive while the phone is locked on this chat move its unread marker.
      if (chat && !state.summaries[groupId]?.unreadCount)
        chat.firstUnreadId = findFirstUnreadId(rows) ?? chat.firstUnreadId
      state.summaries[groupId] = summary
    },
    chatLoaded(state, { payload: { groupId, rows, hasOlder } }) {
      state.chats[groupId] = { messageIds: storeRows(state, rows), hasOlder, firstUnreadId: findFirstUnreadId(rows) }
    },
    olderMessagesLoaded(state, { payload: { groupId, beforeId, rows, hasOlder } }) {
      const chat = state.chats[groupId]
      // The chat was closed in the meantime, or another request has loaded this page.
      if (chat?.messageIds[0] !== beforeId) return
      chat.messageIds.unshift(...storeRows(state, rows))
      chat.hasOlder = hasOlder
    },
    chatUnloaded(state, { payload: { groupId } }) {
      unloadChat(state, groupId)
    },
    chatRead(state, { payload: { groupId } }) {
      if (state.summaries[groupId]) state.summaries[groupId].unreadCount = 0
    }
  },
  extraReducers: (builder) => {
    builder.addCase(groupRemoved, (state, { payload: { groupId } }) => {
      unloadChat(state, groupId)
      delete state.summaries[groupId]
    })
  }
})

export default messagesSlice.reducer

export const { chatLoaded, chatRead, chatUnloaded, messagesChanged, olderMessagesLoaded } = messagesSlice.actions

export const selectChat = (state, groupId) => state.messages.chats[groupId]
export const selectMessage = (state, messageId) => state.messages.byId[messageId]
export const selectChatSummary = (state, groupId) => state.messages.summaries[groupId] ?? EMPTY_SUMMARY

const getActivityTime = ({ group, lastMessage }) => lastMessage?.receivedAt ?? group.joinedAt

export const selectChatList = createSelector([selectGroups, (state) => state.messages.summaries], (groups, summaries) =>
  groups
    .map((group) => ({ group, ...(summaries[group.id] ?? EMPTY_SUMMARY) }))
    .sort((first, second) => getActivityTime(second) - getActivityTime(first))
)

const selectPendingCount = (state, message) =>
  getReach(message, selectAllMembers(state, message.groupId)).pending.length

/** The n and m of "reached n/m". */
export const selectReach = createSelector(
  [(state, message) => message.receipts.length, selectPendingCount],
  (reachedCount, pendingCount) => ({ reachedCount, totalCount: reachedCount + pendingCount })
)
