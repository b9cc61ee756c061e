import { isPositionFresh, selectOwnPosition, watchOwnPosition } from '../../store/location'
import { getNextSosTime, getSosIntervalMs, isSosRepeatDue, repeatSos, selectSosSession } from '../../store/sos'
import { createTimer } from '../../tools/timer'

/**
 * Repeats this phone's SOS until it is cancelled. Timers stall while the phone sleeps and the clock
 * can be changed, so a repeat leaves when either of them says that it is due. Returns a function
 * that stops the scheduler.
 */
export function startSosScheduler({ platform, store, meshLink, api }) {
  const { clock } = platform
  const timer = createTimer(clock, sendRepeat)
  let scheduledSession = null
  let stopWatch = null
  let isWaitingForFix = false
  let isComposing = false

  const hasFreshFix = () => isPositionFresh(selectOwnPosition(store.getState()), clock.now())

  function sendRepeat() {
    // Restarted first, so that an alert that cannot be composed does not end the repeats.
    timer.start(getSosIntervalMs(scheduledSession.alertCount))
    isComposing = true
    store.dispatch(repeatSos()).catch((error) => console.warn('SOS repeat failed', error))
    isComposing = false
    updateSchedule()
  }

  function updateSchedule() {
    const session = selectSosSession(store.getState())
    if (session === scheduledSession) return
    scheduledSession = session

    if (session) {
      isWaitingForFix = !hasFreshFix()
      timer.start(Math.max(0, getNextSosTime(session) - clock.now()))
      // The watch runs for the whole session: it also keeps a locked iPhone from suspending the app.
      stopWatch ??= store.dispatch(watchOwnPosition('sos'))
    } else {
      timer.stop()
      stopWatch?.()
      stopWatch = null
    }
  }

  function checkDueTime() {
    if (isComposing) return
    updateSchedule()
    if (!scheduledSession) return

    // An alert that left without a current position is followed by one that has it.
    const hasFirstFix = isWaitingForFix && hasFreshFix()
    if (hasFirstFix || isSosRepeatDue(scheduledSession, clock.now())) sendRepeat()
  }

  // Fixes, connectivity changes and a return to the foreground all arrive as store actions.
  const subscriptions = [
    store.subscribe(checkDueTime),
    meshLink.onPacket(checkDueTime),
    api.socket.onFrame(checkDueTime)
  ]
  checkDueTime()

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe())
    timer.stop()
    stopWatch?.()
  }
}
