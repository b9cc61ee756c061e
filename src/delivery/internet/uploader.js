import { encryptEnvelope } from '../../protocol/envelope'
import { createRandomUuid } from '../../protocol/identifiers'
import { createMemberPayload } from '../../protocol/payload'
import { readMembersToUpload } from '../../store/db/members'
import { confirmRoute } from '../../store/db/messages'
import { countAttempt, readNextUpload } from '../../store/db/outgoingMessages'
import { selectGroup } from '../../store/groups'
import { updateMember } from '../../store/members'
import { updateGroup } from '../../store/messages'
import { createTask } from '../../tools/task'

/** Uploads, one at a time, every message, profile and departure that the server lacks: our own and forwarded ones. */
export function createUploader({ platform, store, api, keyring, database }) {
  const task = createTask(platform.clock, uploadQueue)

  const isJoined = (groupId) => selectGroup(store.getState(), groupId) !== undefined

  /** A control payload has no id of its own and gets a random one. */
  async function uploadPayload(groupId, payload, id = createRandomUuid(platform.crypto)) {
    const { key } = keyring.getGroupKeys(groupId)
    try {
      await api.postMessage(groupId, encryptEnvelope(platform.crypto, { key, groupId, id, payload }))
    } catch (error) {
      if (error.status === null) api.socket.probe()
      throw error
    }
  }

  async function uploadMessage({ id, groupId, payload, state }) {
    if (state === 'queued') {
      const isStillQueued = await store.dispatch(updateGroup(groupId, ({ query }) => countAttempt(query, id)))
      if (!isStillQueued) return
    }
    await uploadPayload(groupId, payload, id)
    await store.dispatch(
      updateGroup(groupId, async ({ query, changedIds }) => {
        if (await confirmRoute(query, id, 'internet')) changedIds.add(id)
      })
    )
  }

  async function uploadMember(member) {
    await uploadPayload(member.groupId, createMemberPayload(member))
    await store.dispatch(
      updateGroup(member.groupId, (transaction) =>
        updateMember(
          transaction,
          member.memberId,
          ({ profileAt }) => profileAt === member.profileAt && { needsUpload: false }
        )
      )
    )
  }

  /** SOS messages go first, then profiles, so that a message arrives with its author's name; departures go last. */
  async function findNextUpload(skippedKeys) {
    const message = await readNextUpload(database.query, skippedKeys)
    const member = (await readMembersToUpload(database.query)).find(
      ({ memberId, hasLeft }) => !skippedKeys.includes(memberId) && !(hasLeft && message)
    )
    if (member && message?.payload.x === undefined) {
      return { key: member.memberId, groupId: member.groupId, send: () => uploadMember(member) }
    }
    return message && { key: message.id, groupId: message.groupId, send: () => uploadMessage(message) }
  }

  async function uploadQueue({ isStopped }) {
    const skippedKeys = []
    let refusal = null
    while (!isStopped() && api.socket.isOnline()) {
      const upload = await findNextUpload(skippedKeys)
      if (!upload || isStopped()) break
      try {
        if (isJoined(upload.groupId)) await upload.send()
        else skippedKeys.push(upload.key)
      } catch (error) {
        // A refused upload stays queued without holding up the others.
        if (!error.isRefusal) throw error
        skippedKeys.push(upload.key)
        refusal = error
      }
    }
    if (refusal) throw refusal
  }

  return { ...task, uploadPayload }
}
