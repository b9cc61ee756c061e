import { readMessagesById } from '../../db/messages'
import { deleteMessage, requeueFailedMessage } from '../../db/outgoingMessages'
import { updateGroup } from '../../messages/actions/updateGroup'

/** Runs `operation(transaction, message)` on the stored message; returns false when there is none. */
function updateMessage(messageId, operation) {
  return async (dispatch, getState, { database }) => {
    const [{ groupId } = {}] = await readMessagesById(database.query, [messageId])
    const result = await dispatch(
      updateGroup(groupId, async (transaction) => {
        // Read again: a route may have taken the message while this transaction waited.
        const [message] = await readMessagesById(transaction.query, [messageId])
        return message && operation(transaction, message)
      })
    )
    return result ?? false
  }
}

/** Queues a failed message for another 24 hours. */
export const retryMessage = (messageId) =>
  updateMessage(messageId, async ({ query, now, changedIds }, message) => {
    await requeueFailedMessage(query, message, now)
    changedIds.add(messageId)
    return true
  })

/** Deletes a message that has never left the phone. Returns false when it may have. */
export const cancelMessage =
  (messageId) =>
  async (dispatch, getState, { flush }) => {
    // The removal of the message's outbox entry is durable first, or a restart would store it again.
    await flush()
    return dispatch(
      updateMessage(messageId, async ({ query, removedIds }, message) => {
        if (!message.isCancellable) return false
        await deleteMessage(query, messageId)
        removedIds.push(messageId)
        return true
      })
    )
  }
