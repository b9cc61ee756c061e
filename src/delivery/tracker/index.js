import { selectGroups } from '../../store/groups'
import {
  clearAppChannels,
  linkChanged,
  recordGroupChannels,
  selectIsTrackerConnected,
  selectTracker,
  syncChannels,
  toLinkReport
} from '../../store/tracker'
import { MINUTE_MS, SECOND_MS } from '../../tools/durations'
import { createTask } from '../../tools/task'
import { withTimeout } from '../../tools/timer'
import { watchSelector } from '../watchSelector'
import { startReconnection } from './reconnection'

// Long, because every channel write is a write to the tracker's flash.
const CHANNEL_RETRY_DELAY_MS = 15 * MINUTE_MS
const DELETION_TIMEOUT_MS = 8 * SECOND_MS

function mirrorLinkState({ meshLink, store }) {
  let lastReportJson = null
  function reportState(linkState) {
    const report = toLinkReport(linkState)
    const reportJson = JSON.stringify(report)
    if (reportJson === lastReportJson) return
    lastReportJson = reportJson
    store.dispatch(linkChanged(report))
  }
  reportState(meshLink.getState())
  return meshLink.onStateChange(reportState)
}

function keepTrackerConnected(context) {
  let stopReconnection = null
  const stopWatching = watchSelector(
    context,
    (state) => selectTracker(state)?.bleId,
    (bleId) => {
      stopReconnection?.()
      stopReconnection = bleId ? startReconnection(context, bleId) : null
    }
  )
  return () => {
    stopWatching()
    stopReconnection?.()
  }
}

const selectChannelSyncInputs = (state) => ({
  groupIds: selectGroups(state)
    .map(({ id }) => id)
    .join(),
  setupStatus: selectTracker(state)?.setupStatus,
  isConnected: selectIsTrackerConnected(state)
})

function keepChannelsInSync(context) {
  const { platform, store } = context
  const task = createTask(platform.clock, () =>
    store.dispatch(syncChannels()).catch((error) => {
      throw Object.assign(error, { isExpected: Boolean(error.reason), retryAfterMs: CHANNEL_RETRY_DELAY_MS })
    })
  )
  const stopWatching = watchSelector(context, selectChannelSyncInputs, ({ setupStatus }) => {
    if (!setupStatus) return
    store.dispatch(recordGroupChannels())
    task.requestNow()
  })
  return () => {
    stopWatching()
    task.stop()
  }
}

/** Without a clock a tracker cannot say when it heard a node. A kept setup gets no write, not even this one. */
function keepTrackerClockSet(context) {
  const selectIsWritable = (state) => selectIsTrackerConnected(state) && selectTracker(state).configuredByApp
  return watchSelector(context, selectIsWritable, (isWritable) => {
    // After a failure, the next connection sets the clock.
    if (isWritable) context.meshLink.writeTime().catch(() => {})
  })
}

export function startTrackerService(context) {
  const { meshLink, platform, store } = context
  const stopMirroring = mirrorLinkState(context)
  const stopReconnecting = keepTrackerConnected(context)
  const stopSyncing = keepChannelsInSync(context)
  const stopSettingClock = keepTrackerClockSet(context)

  return {
    async prepareDeletion() {
      stopSyncing()
      // Deletion proceeds even when the tracker is away or does not answer.
      await withTimeout(platform.clock, store.dispatch(clearAppChannels()), DELETION_TIMEOUT_MS).catch(() => {})
    },
    async stop() {
      stopSettingClock()
      stopSyncing()
      stopReconnecting()
      const disconnection = meshLink.disconnect()
      stopMirroring()
      await disconnection
    }
  }
}
