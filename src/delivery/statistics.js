import { selectHasInternet } from '../store/connectivity'
import { selectStatsConsent } from '../store/profile'
import { recordEvent } from '../store/statistics'
import { SECOND_MS } from '../tools/durations'
import { createTimer } from '../tools/timer'
import { watchSelector } from './watchSelector'

const BATCH_DELAY_MS = 10 * SECOND_MS
// The server's limit for one request.
const MAX_BATCH_EVENT_COUNT = 100

/** Sends usage events in batches, only with consent. Nothing is stored: an event that cannot be sent is dropped. */
export function startStatisticsService(context) {
  const { platform, store, api, startListening } = context
  const timer = createTimer(platform.clock, sendBatch)
  let names = []

  function sendBatch() {
    if (selectHasInternet(store.getState())) api.postStatistics(names).catch(() => {})
    names = []
  }

  function dropBatch() {
    timer.stop()
    names = []
  }

  function bufferEvent({ payload: name }) {
    if (!selectStatsConsent(store.getState())) return
    if (names.length < MAX_BATCH_EVENT_COUNT) names.push(name)
    if (!timer.isRunning()) timer.start(BATCH_DELAY_MS)
  }

  const subscriptions = [
    startListening({ actionCreator: recordEvent, effect: bufferEvent }),
    watchSelector(context, selectStatsConsent, (hasConsent) => hasConsent || dropBatch())
  ]

  return {
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe())
      dropBatch()
    }
  }
}
