import { selectHasWriteFailure, selectIsChatVisible, writeFailed, writeSucceeded } from '../../app/appSlice'
import { readChatSummary, toChatRows } from '../../db/chatRows'
import { readMembers } from '../../db/members'
import { readMessagesById } from '../../db/messages'
import { selectGroup } from '../../groups/groupsSlice'
import { membersChanged } from '../../members/membersSlice'
import { messagesArrived, messagesChanged } from '../messagesSlice'

/**
 * @typedef {object} GroupTransaction
 * @property {Function} query
 * @property {object} group
 * @property {number} now
 * @property {boolean} isChatVisible
 * @property {Set<string>} changedIds Messages whose row or receipts the operation has changed.
 * @property {Set<string>} arrivedIds Other members' messages that it has stored for the first time.
 * @property {string[]} removedIds
 * @property {boolean} hasMemberChanges
 */

/** The actions that bring the Redux copies up to date with `transaction`. */
async function readChanges({ query, group: { id: groupId }, changedIds, arrivedIds, removedIds, hasMemberChanges }) {
  const actions = []
  if (hasMemberChanges) actions.push(membersChanged({ groupId, members: await readMembers(query, groupId) }))
  if (changedIds.size === 0 && removedIds.length === 0) return actions

  // A receipt can name any id, so messages of other groups are filtered out.
  const messages = (await readMessagesById(query, changedIds)).filter((message) => message.groupId === groupId)
  const rows = await toChatRows(query, messages)
  actions.push(messagesChanged({ groupId, rows, removedIds, summary: await readChatSummary(query, groupId) }))
  if (arrivedIds.size > 0) {
    actions.push(messagesArrived({ groupId, messages: messages.filter(({ id }) => arrivedIds.has(id)) }))
  }
  return actions
}

/**
 * The one way to write a group's rows. Runs `operation(transaction)` in a transaction, and publishes what it
 * changed only after the commit. Returns the operation's result, or undefined when the group has been left.
 */
export function updateGroup(groupId, operation) {
  return async (dispatch, getState, { platform, database }) => {
    const memberId = selectGroup(getState(), groupId)?.memberId
    const isSameMembership = () => memberId !== undefined && selectGroup(getState(), groupId)?.memberId === memberId
    let result
    let actions = []
    try {
      await database.transaction(async (query) => {
        if (!isSameMembership()) return
        const transaction = {
          query,
          group: selectGroup(getState(), groupId),
          now: platform.clock.now(),
          isChatVisible: selectIsChatVisible(getState(), groupId),
          changedIds: new Set(),
          arrivedIds: new Set(),
          removedIds: [],
          hasMemberChanges: false
        }
        result = await operation(transaction)
        actions = await readChanges(transaction)
      })
    } catch (error) {
      dispatch(writeFailed('database'))
      throw error
    }
    if (actions.length > 0 && selectHasWriteFailure(getState())) dispatch(writeSucceeded('database'))
    if (isSameMembership()) actions.forEach((action) => dispatch(action))
    return result
  }
}

/** Copies a group's members and chat summary from SQLite to the store. */
export function loadGroup(groupId) {
  return async (dispatch, getState, { database }) => {
    dispatch(membersChanged({ groupId, members: await readMembers(database.query, groupId) }))
    dispatch(messagesChanged({ groupId, summary: await readChatSummary(database.query, groupId) }))
  }
}
