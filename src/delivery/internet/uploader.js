import { ApiError } from '../../api/httpClient'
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

const getMemberKey = ({ groupId, memberId, profileAt }) => `${groupId}:${memberId}:${profileAt}`

/** Uploads, one at a time, every message, profile and departure that the server lacks: our own and forwarded ones. */
export function createUploader({ platform, store, api, keyring, database }) {
  const task = createTask(platform.clock, uploadQueue)
  // Uploads that the server has, and whose rows could not be updated yet.
  const unrecordedKeys = new Set()
  // By groupId, the newest SOS message that a full disk kept out of SQLite.
  const unsavedSosMessages = new Map()

  const isJoined = (groupId) => selectGroup(store.getState(), groupId) !== undefined
  const update = (groupId, operation) => store.dispatch(updateGroup(groupId, operation))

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

  async function sendMessage({ id, groupId, payload, state }) {
    // `updateGroup` reports a failed write, and a message that is already stored leaves all the same.
    const countOwnAttempt = () => update(groupId, ({ query }) => countAttempt(query, id)).catch(() => true)
    const isCancelled = state === 'queued' && !(await countOwnAttempt())
    if (!isCancelled) await uploadPayload(groupId, payload, id)
  }

  // An upload is `{ key, groupId, send(), record() }`.
  const toMessageUpload = (message) => ({
    key: message.id,
    groupId: message.groupId,
    send: () => sendMessage(message),
    record: () =>
      update(message.groupId, async ({ query, changedIds }) => {
        if (await confirmRoute(query, message.id, 'internet')) changedIds.add(message.id)
      })
  })

  const toMemberUpload = (member) => ({
    key: getMemberKey(member),
    groupId: member.groupId,
    send: () => uploadPayload(member.groupId, createMemberPayload(member)),
    record: () =>
      update(member.groupId, (transaction) =>
        updateMember(
          transaction,
          member.memberId,
          ({ profileAt }) => profileAt === member.profileAt && { needsUpload: false }
        )
      )
  })

  const toUnsavedUpload = ({ id, groupId, payload }) => ({
    key: id,
    groupId,
    send: () => uploadPayload(groupId, payload, id),
    record: () => unsavedSosMessages.get(groupId)?.id === id && unsavedSosMessages.delete(groupId)
  })

  /** SOS messages go first, then profiles, so that a message arrives with its author's name; departures go last. */
  async function findNextUpload(skippedKeys) {
    const unsavedSos = [...unsavedSosMessages.values()].find(({ id }) => !skippedKeys.includes(id))
    if (unsavedSos) return toUnsavedUpload(unsavedSos)

    const message = await readNextUpload(database.query, skippedKeys)
    const member = (await readMembersToUpload(database.query)).find(
      (candidate) => !skippedKeys.includes(getMemberKey(candidate)) && !(candidate.hasLeft && message)
    )
    if (member && message?.payload.x === undefined) return toMemberUpload(member)
    return message && toMessageUpload(message)
  }

  async function runUpload({ key, send, record }) {
    if (!unrecordedKeys.has(key)) await send()
    unrecordedKeys.add(key)
    await record()
    unrecordedKeys.delete(key)
  }

  async function uploadQueue({ isStopped }) {
    const skippedKeys = []
    let lastError = null
    while (!isStopped() && api.socket.isOnline()) {
      const upload = await findNextUpload(skippedKeys)
      if (!upload || isStopped()) break
      try {
        if (isJoined(upload.groupId)) await runUpload(upload)
        else skippedKeys.push(upload.key)
      } catch (error) {
        if (error instanceof ApiError && !error.isRefusal) throw error
        // An upload that is refused or cannot be recorded stays queued without blocking the others.
        skippedKeys.push(upload.key)
        lastError = error
      }
    }
    if (lastError) throw lastError
  }

  return {
    ...task,
    uploadPayload,
    queueUnsavedSos(message) {
      unsavedSosMessages.set(message.groupId, message)
      task.requestNow()
    }
  }
}
