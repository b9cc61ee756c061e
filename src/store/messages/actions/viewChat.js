import { chatHidden, chatShown, selectIsChatVisible, selectVisibleGroupId } from '../../app/appSlice'
import { countUnreadMessages, readChatPage } from '../../db/chatRows'
import { markGroupRead } from '../../db/messages'
import {
  chatLoaded,
  chatRead,
  chatUnloaded,
  olderMessagesLoaded,
  selectChat,
  selectChatSummary,
  selectMessage
} from '../messagesSlice'
import { updateGroup } from './updateGroup'

const PAGE_ROW_COUNT = 50
// The first page grows to include the first unread message and a few read ones, up to a limit.
const READ_ROW_COUNT = 5
const MAX_FIRST_PAGE_ROW_COUNT = 500

/** Marks the chat as read, if the user can see it. */
export function markChatRead(groupId) {
  return async (dispatch, getState) => {
    if (!selectIsChatVisible(getState(), groupId)) return
    if (selectChatSummary(getState(), groupId).unreadCount > 0) {
      // A full disk must not keep the user from reading; `updateGroup` reports the failure.
      await dispatch(updateGroup(groupId, ({ query }) => markGroupRead(query, groupId))).catch(() => {})
    }
    dispatch(chatRead({ groupId }))
  }
}

async function readFirstPage(query, groupId) {
  const unreadCount = await countUnreadMessages(query, groupId)
  const rowCount = Math.min(Math.max(PAGE_ROW_COUNT, unreadCount + READ_ROW_COUNT), MAX_FIRST_PAGE_ROW_COUNT)
  return readChatPage(query, groupId, { rowCount })
}

/** Call when the chat gains focus. Loads its newest page unless it is loaded. */
export function openChat(groupId) {
  return async (dispatch, getState, { database }) => {
    dispatch(chatShown({ groupId }))
    if (!selectChat(getState(), groupId)) {
      const page = await database.snapshot((query) => readFirstPage(query, groupId))
      if (selectVisibleGroupId(getState()) !== groupId) return
      dispatch(chatLoaded({ groupId, ...page }))
    }
    await dispatch(markChatRead(groupId))
  }
}

/** Call when the chat loses focus. Its pages stay loaded. */
export const hideChat = (groupId) => chatHidden({ groupId })

export const closeChat = (groupId) => (dispatch) => {
  dispatch(chatHidden({ groupId }))
  dispatch(chatUnloaded({ groupId }))
}

export function loadOlderMessages(groupId) {
  return async (dispatch, getState, { database }) => {
    const chat = selectChat(getState(), groupId)
    if (!chat?.hasOlder) return
    const { id: beforeId, arrivalIndex: beforeIndex } = selectMessage(getState(), chat.messageIds[0])
    const page = await database.snapshot((query) =>
      readChatPage(query, groupId, { rowCount: PAGE_ROW_COUNT, beforeIndex })
    )
    dispatch(olderMessagesLoaded({ groupId, beforeId, ...page }))
  }
}
