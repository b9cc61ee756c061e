import { deriveMessageId, encodeRadioMessageId } from '../../../protocol/identifiers'
import { createPayload, MESSAGE_KINDS } from '../../../protocol/payload'
import { toEpochSeconds } from '../../../tools/durations'
import { insertMessage } from '../../db/messages'
import { selectGroup } from '../../groups/groupsSlice'
import { updateGroup } from '../../messages/actions/updateGroup'
import {
  entryRemoved,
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
 * Queues a message with the payload `fields`, and resolves with `{ id, counter }` once it is durable.
 * When it cannot be stored the promise rejects and nothing is sent, except that an SOS leaves anyway.
 */
export function composeMessage(groupId, fields) {
  return async (dispatch, getState, { platform }) => {
    const counter = selectNextCounter(getState(), groupId)
    const composedAt = platform.clock.now()
    const i = encodeRadioMessageId(selectGroup(getState(), groupId).memberId, counter)
    const payload = createPayload({ ...fields, i, t: toEpochSeconds(composedAt) })
    const id = deriveMessageId(groupId, payload)
    const kind = MESSAGE_KINDS[payload.k]

    dispatch(messageComposed({ groupId, id, counter, kind, sosCounter: payload.x ?? null, composedAt, payload }))
    try {
      await dispatch(storeOutboxEntries())
    } catch (error) {
      if (payload.x === undefined) dispatch(entryRemoved({ id }))
      else dispatch(unsavedSosComposed({ groupId, id, payload }))
      throw error
    }
    return { id, counter }
  }
}
