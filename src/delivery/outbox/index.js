import { isAnyOf } from '@reduxjs/toolkit'

import { failQueuedMessages, readOldestQueued } from '../../store/db/outgoingMessages'
import { messagesChanged, updateGroup } from '../../store/messages'
import { entryRestored, storeOutboxEntries, unsavedSosComposed } from '../../store/outbox'
import { DAY_MS, HOUR_MS } from '../../tools/durations'
import { createTask } from '../../tools/task'
import { createTimer } from '../../tools/timer'

const MAX_QUEUED_DURATION_MS = DAY_MS

// A timer does not count the time in which the phone sleeps.
const MAX_CHECK_INTERVAL_MS = HOUR_MS

/** Stores the outbox entries that a restart or a failed write left behind, and fails messages queued for 24 hours. */
export function startOutboxService({ platform: { clock }, store, database, startListening }) {
  const storageTask = createTask(clock, () => store.dispatch(storeOutboxEntries()))
  const expiryTask = createTask(clock, failExpiredMessages)
  const expiryTimer = createTimer(clock, expiryTask.request)

  async function failExpiredMessages({ isStopped }) {
    const oldest = await readOldestQueued(database.query)
    if (!oldest || isStopped()) return expiryTimer.stop()

    const remainingMs = oldest.queuedAt + MAX_QUEUED_DURATION_MS - clock.now()
    if (remainingMs > 0) return expiryTimer.start(Math.min(remainingMs, MAX_CHECK_INTERVAL_MS))

    await store.dispatch(
      updateGroup(oldest.groupId, async ({ query, now, changedIds }) => {
        const failedIds = await failQueuedMessages(query, oldest.groupId, now - MAX_QUEUED_DURATION_MS)
        failedIds.forEach((id) => changedIds.add(id))
      })
    )
  }

  const subscriptions = [
    startListening({ matcher: isAnyOf(unsavedSosComposed, entryRestored), effect: storageTask.request }),
    startListening({
      actionCreator: messagesChanged,
      effect: ({ payload: { rows = [] } }) => rows.some(({ isOwn }) => isOwn) && expiryTask.request()
    })
  ]
  storageTask.request()
  expiryTask.request()

  return {
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe())
      storageTask.stop()
      expiryTask.stop()
      expiryTimer.stop()
    }
  }
}
