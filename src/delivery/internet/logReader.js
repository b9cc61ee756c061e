import { REQUEST_TIMEOUT_MS } from '../../api/httpClient'
import { decryptEnvelope } from '../../protocol/envelope'
import { selectHasWriteFailure } from '../../store/app'
import { readCursor, saveCursor } from '../../store/db/cursors'
import { requeueUploads } from '../../store/db/outgoingMessages'
import { requeueReceipts } from '../../store/db/receipts'
import { updateMember } from '../../store/members'
import { updateGroup } from '../../store/messages'
import { getBackoffDelay } from '../../tools/backoff'
import { DAY_MS, MINUTE_MS, toEpochSeconds } from '../../tools/durations'
import { createTask } from '../../tools/task'
import { ingestLoggedReceipts, ingestPayload, reportUnsavedSos } from '../ingestion'

const LOG_RETENTION_MS = 30 * DAY_MS
const FETCH_TIMEOUT = { baseMs: REQUEST_TIMEOUT_MS, maxMs: 3 * MINUTE_MS }
const MAX_BUFFERED_EVENT_COUNT = 200

/** The buffered `events` that follow `sequence` without a gap. */
function takeConsecutive(events, sequence) {
  const consecutiveEvents = []
  while (events.has(sequence + consecutiveEvents.length + 1)) {
    consecutiveEvents.push(events.get(sequence + consecutiveEvents.length + 1))
  }
  return consecutiveEvents
}

/** Queues what the server had. Reading the restored log takes out what the server still has. */
async function requeueAfterRestore(transaction) {
  const { query, group, now } = transaction
  await requeueUploads(query, group.id, now - LOG_RETENTION_MS)
  await requeueReceipts(query, group.id, group.memberId, now - LOG_RETENTION_MS)
  await updateMember(transaction, group.memberId, (self, { isNew }) => !isNew && { needsUpload: true })
}

/**
 * Stores one group's server log in sequence order. The socket is best effort, so a skipped sequence or
 * a head that differs from the cursor is settled over HTTP. The cursor is committed with the events it covers.
 */
export function createLogReader(context, groupId) {
  const { platform, store, api, keyring, database } = context
  const { key } = keyring.getGroupKeys(groupId)
  const bufferedEvents = new Map()
  const task = createTask(platform.clock, readLog)
  let reportedHead = null
  let fetchFailureCount = 0

  const decryptEvent = ({ id, ciphertext }) => decryptEnvelope(platform.crypto, { key, groupId, id, ciphertext })

  function reportUnsaved(events) {
    const payloads = events.filter(({ type }) => type === 'message').map(decryptEvent)
    reportUnsavedSos(context, { groupId, payloads, route: 'internet' })
  }

  async function ingestEvent(transaction, event, cursor) {
    const storedAt = Date.parse(event.storedAt)
    if (event.type === 'receipt') return ingestLoggedReceipts(transaction, event.receipts, storedAt)

    const payload = decryptEvent(event)
    if (!payload) return
    const { joinedAt } = transaction.group
    const predatesJoin = payload.t < toEpochSeconds(joinedAt) && storedAt < joinedAt
    const isHistory = event.sequence <= cursor.historySequence && predatesJoin
    await ingestPayload(transaction, payload, { route: 'internet', isHistory })
  }

  async function storeEvents(events, cursor) {
    const ingestEvents = async (transaction) => {
      for (const event of events) await ingestEvent(transaction, event, cursor)
      await saveCursor(transaction.query, groupId, cursor)
    }
    try {
      await store.dispatch(updateGroup(groupId, ingestEvents))
    } catch (error) {
      reportUnsaved(events)
      throw error
    }
  }

  async function restartLog({ logEpoch, headSequence }) {
    bufferedEvents.clear()
    await store.dispatch(
      updateGroup(groupId, async (transaction) => {
        await requeueAfterRestore(transaction)
        await saveCursor(transaction.query, groupId, { logEpoch, sequence: 0, historySequence: headSequence })
      })
    )
  }

  /** A full page can take minutes on a weak signal, so each failure doubles the timeout until the head is reached. */
  async function fetchPage(afterSequence) {
    try {
      return await api.getEvents(groupId, afterSequence, getBackoffDelay(fetchFailureCount + 1, FETCH_TIMEOUT))
    } catch (error) {
      fetchFailureCount += 1
      throw error
    }
  }

  async function fetchToHead(isStopped) {
    for (;;) {
      const cursor = await readCursor(database.query, groupId)
      if (isStopped() || !api.socket.isOnline()) return
      const page = await fetchPage(cursor?.sequence ?? 0)
      if (isStopped()) return

      if (cursor && (page.logEpoch !== cursor.logEpoch || page.headSequence < cursor.sequence)) {
        await restartLog(page)
        continue
      }
      const historySequence = cursor?.historySequence ?? page.headSequence
      await storeEvents(page.events, { logEpoch: page.logEpoch, sequence: page.lastSequence, historySequence })
      if (page.lastSequence >= page.headSequence) break
    }
    fetchFailureCount = 0
  }

  /** Stores the buffered events that continue the log. Returns the cursor after them. */
  async function storeBufferedEvents() {
    const cursor = await readCursor(database.query, groupId)
    if (!cursor) return null
    const events = takeConsecutive(bufferedEvents, cursor.sequence)
    const newCursor = { ...cursor, sequence: cursor.sequence + events.length }
    if (events.length > 0) await storeEvents(events, newCursor)
    for (const sequence of bufferedEvents.keys()) if (sequence <= newCursor.sequence) bufferedEvents.delete(sequence)
    return newCursor
  }

  async function readLog({ isStopped }) {
    const head = reportedHead
    const highestSequence = Math.max(0, ...bufferedEvents.keys())
    const cursor = await storeBufferedEvents()
    const isAtHead = !head || (head.logEpoch === cursor?.logEpoch && head.headSequence === cursor.sequence)
    if (!isAtHead || !cursor || cursor.sequence < highestSequence) {
      // The fetch covers every event received so far.
      bufferedEvents.clear()
      await fetchToHead(isStopped)
    }
    if (reportedHead === head) reportedHead = null
  }

  return {
    handleEvent(event) {
      // An event that is not buffered leaves a gap, which the next event or head reveals.
      if (bufferedEvents.size < MAX_BUFFERED_EVENT_COUNT) bufferedEvents.set(event.sequence, event)
      // An SOS does not wait for a full disk or for a slow backlog.
      if (selectHasWriteFailure(store.getState()) || fetchFailureCount > 0) reportUnsaved([event])
      task.request()
    },
    /** `head` is `{ logEpoch, headSequence }` from a `joined` or `pong` frame. */
    handleHead(head) {
      reportedHead = head
      task.requestNow()
    },
    stop: task.stop
  }
}
