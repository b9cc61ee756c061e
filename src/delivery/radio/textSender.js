import { derivePacketId } from '../../protocol/identifiers'
import { encodePayload } from '../../protocol/payload'
import { needsRadioCopy, needsSecondTextCopy } from '../../protocol/radioRules'
import { selectHasGroupRadio } from '../../store/connectivity'
import { confirmRoute, readMessagesById } from '../../store/db/messages'
import {
  countAttempt,
  countTextCopy,
  findPacketMessageId,
  insertRadioPacket,
  readRadioPayload,
  readRadioQueue,
  removeFromRadioQueue
} from '../../store/db/outgoingMessages'
import { MAX_SYNC_AGE_MS } from '../../store/db/syncWindow'
import { selectMembers } from '../../store/members'
import { updateGroup } from '../../store/messages'
import { encodeUtf8 } from '../../tools/bytes'
import { SECOND_MS } from '../../tools/durations'
import { getRandomDelay, getRandomUint32 } from '../../tools/random'
import { createTask } from '../../tools/task'
import { PRIORITIES } from './transmitQueue'

const MAX_TEXT_COPY_COUNT = 2
// Of a backlog from the internet only the newest messages are forwarded. Members get the others by sync.
const MAX_FORWARD_COUNT = 20

// A forwarder first listens for the author's or another forwarder's copy.
const FORWARD_DELAY = { minMs: 5 * SECOND_MS, maxMs: 25 * SECOND_MS }
const SOS_FORWARD_DELAY = { minMs: 3 * SECOND_MS, maxMs: 8 * SECOND_MS }
const SECOND_COPY_DELAY = { minMs: 2 * SECOND_MS, maxMs: 6 * SECOND_MS }

// After these errors the packet has certainly not left the tracker.
const DEFINITE_REFUSALS = ['dutyCycle', 'noChannel', 'queueFull']

const getJobKey = (messageId) => `text:${messageId}`

/** Sends the first radio copy of one group's messages: this phone's own, and those that it forwards from the internet. */
export function createTextSender({ platform: { clock, crypto }, store, database }, queue, group) {
  const task = createTask(clock, queueMessages)
  const unacknowledgedIds = new Set()
  // A second copy is sent only when some node is in range to hear it.
  let hasHeardNode = false
  let hasSecondCopies = true

  const update = (operation) => store.dispatch(updateGroup(group.id, operation))

  /** The firmware silently discards an id that this phone has used, so only the first attempt has the shared one. */
  async function reservePacketId(query, messageId) {
    const sharedId = derivePacketId(messageId)
    const isUsed = (await findPacketMessageId(query, group.id, sharedId)) !== null
    const packetId = isUsed ? getRandomUint32(crypto) || 1 : sharedId
    await insertRadioPacket(query, group.id, packetId, messageId)
    return packetId
  }

  async function beginAttempt({ query, now, changedIds }, { id, textCopyCount }) {
    const payload = await readRadioPayload(query, id)
    if (!payload) return null
    const [message] = await readMessagesById(query, [id])
    const members = selectMembers(store.getState(), group.id)
    if (!needsRadioCopy(message, members, now) || (textCopyCount > 0 && !needsSecondTextCopy(message, members))) {
      await removeFromRadioQueue(query, [id])
      changedIds.add(id)
      return null
    }
    await countAttempt(query, id)
    const packetId = await reservePacketId(query, id)
    return { port: 'text', payload: encodeUtf8(encodePayload(payload)), packetId, wantAck: true }
  }

  async function handleAcknowledgement(id, isAcknowledged) {
    if (isAcknowledged) {
      await update(async ({ query, changedIds }) => {
        if (await confirmRoute(query, id, 'radio')) changedIds.add(id)
      })
    }
    unacknowledgedIds.delete(id)
    hasSecondCopies ||= !isAcknowledged
  }

  async function prepare(entry) {
    const { id, isOwn } = entry
    const packet = await update((transaction) => beginAttempt(transaction, entry))
    return (
      packet && {
        ...packet,
        async onSent({ acknowledgement }) {
          unacknowledgedIds.add(id)
          acknowledgement.then((isAcknowledged) => handleAcknowledgement(id, isAcknowledged)).catch(console.warn)
          await update(async ({ query, changedIds }) => {
            await countTextCopy(query, id, isOwn ? MAX_TEXT_COPY_COUNT : 1)
            changedIds.add(id)
          })
        },
        onRefused: ({ reason }) =>
          DEFINITE_REFUSALS.includes(reason) && update(({ query }) => countAttempt(query, id, -1))
      }
    )
  }

  function getDelayMs({ isOwn, isSos, textCopyCount }) {
    if (textCopyCount > 0) return getRandomDelay(crypto, SECOND_COPY_DELAY)
    return isOwn ? 0 : getRandomDelay(crypto, isSos ? SOS_FORWARD_DELAY : FORWARD_DELAY)
  }

  async function readEntries() {
    const entries = await readRadioQueue(database.query, group.id, clock.now() - MAX_SYNC_AGE_MS)
    const excessEntries = new Set(entries.filter(({ isOwn, isSos }) => !isOwn && !isSos).slice(0, -MAX_FORWARD_COUNT))
    if (excessEntries.size === 0) return entries

    const excessIds = [...excessEntries].map(({ id }) => id)
    await update(async ({ query, changedIds }) => {
      await removeFromRadioQueue(query, excessIds)
      excessIds.forEach((id) => changedIds.add(id))
    })
    excessIds.forEach((id) => queue.remove(getJobKey(id)))
    return entries.filter((entry) => !excessEntries.has(entry))
  }

  async function queueMessages({ isStopped }) {
    if (!selectHasGroupRadio(store.getState(), group.id)) return
    const includesSecondCopies = hasHeardNode
    hasHeardNode = false
    const entries = await readEntries()
    if (isStopped()) return

    for (const entry of entries) {
      const key = getJobKey(entry.id)
      if (queue.has(key) || unacknowledgedIds.has(entry.id)) continue
      if (entry.textCopyCount > 0 && !includesSecondCopies) continue
      const priority = entry.isSos ? PRIORITIES.sos : PRIORITIES.message
      queue.add({ key, groupId: group.id, priority, prepare: () => prepare(entry) }, getDelayMs(entry))
    }
  }

  return {
    update: task.request,
    handleNodeHeard() {
      if (!hasSecondCopies) return
      hasSecondCopies = false
      hasHeardNode = true
      task.request()
    },
    stop: task.stop
  }
}
