import { deriveMessageId, encodeRadioMessageId } from '../../../protocol/identifiers'
import { createPayload, MESSAGE_KINDS } from '../../../protocol/payload'
import { toEpochSeconds } from '../../../tools/durations'
import { insertMessage, readMessagesById } from '../../db/messages'
import { selectGroup } from '../../groups/groupsSlice'
import { updateGroup } from '../../messages/actions/updateGroup'
import {
  entryRemoved,
  entryRestored,
  messageComposed,
  selectNextCounter,
  selectOutboxEntries,
  unsavedSosComposed
} from '../outboxSlice'

/** Gives every outbox entry its row in SQLite, in the order of composition. It also runs at start. */
export function storeOutboxEntries() {
  return async (dispatch, getState, { flush }) => {
    const entries = selectOutboxEntries(getState())
    if (entries.length === 0) return
    // No message leaves before its counter is durable: a reused counter would attract false receipts.
    await flush()
    for (const { groupId, id, payload, composedAt } of entries) {
      await dispatch(
        updateGroup(groupId, async ({ query, changedIds }) => {
          if (!selectOutboxEntries(getState()).some((entry) => entry.id === id)) return
          const message = { groupId, id, payload, route: null, receivedAt: composedAt, isOwn: true }
          if (await insertMessage(query, message)) changedIds.add(id)
        })
      )
      dispatch(entryRemoved({ id }))
    }
  }
}

/**
 * Removes an entry whose row could not be written, so that the user can send its text again. Returns false
 * when the message will be sent after all: the removal cannot be written, or a concurrent send has stored the row.
 */
function withdrawEntry(entry) {
  return async (dispatch, getState, { database, flush }) => {
    dispatch(entryRemoved(entry))
    try {
      await flush()
    } catch {
      dispatch(entryRestored(entry))
      return false
    }
    return (await readMessagesById(database.query, [entry.id])).length === 0
  }
}

function sendUnsavedSos(entry) {
  return async (dispatch, getState, { keyring }) => {
    dispatch(unsavedSosComposed(entry))
    await Promise.allSettled([keyring.markCountersInexact()])
  }
}

/**
 * Queues a message with the payload `fields`, and resolves with `{ id, counter }` once it is durable.
 * When it cannot be stored the promise rejects and nothing is sent, except that an SOS leaves anyway.
 */
export function composeMessage(groupId, fields) {
  return async (dispatch, getState, { platform, flush }) => {
    const counter = selectNextCounter(getState(), groupId)
    const composedAt = platform.clock.now()
    const i = encodeRadioMessageId(selectGroup(getState(), groupId).memberId, counter)
    const payload = createPayload({ ...fields, i, t: toEpochSeconds(composedAt) })
    const entry = { groupId, id: deriveMessageId(groupId, payload), payload, composedAt }
    const sosCounter = payload.x ?? null

    dispatch(messageComposed({ ...entry, counter, kind: MESSAGE_KINDS[payload.k], sosCounter }))
    let isDurable = false
    try {
      await flush()
      isDurable = true
      await dispatch(storeOutboxEntries())
    } catch (error) {
      if (sosCounter !== null) await dispatch(sendUnsavedSos(entry))
      else if (!isDurable) dispatch(entryRemoved(entry))
      else if (!(await dispatch(withdrawEntry(entry)))) return { id: entry.id, counter }
      throw error
    }
    return { id: entry.id, counter }
  }
}
