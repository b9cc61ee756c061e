import { selectHasInternet } from '../../store/connectivity'
import { selectGroup, selectGroups } from '../../store/groups'
import { sendPositionReport } from '../../store/members'
import { selectSharingSessions, sharingEnded } from '../../store/positionSharing'
import { MINUTE_MS } from '../../tools/durations'
import { createTimer } from '../../tools/timer'
import { watchSelector } from '../watchSelector'

const REPORT_INTERVAL_MS = 2 * MINUTE_MS

// A clock that is set back by more than this ends the session, which would otherwise outlast its duration.
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS

const isSessionOver = (session, now) => now >= session.endsAt || now < session.startedAt - CLOCK_TOLERANCE_MS

const selectInputs = (state) => [selectSharingSessions(state), selectGroups(state), selectHasInternet(state)]

/** Reports the phone's position to each group with a sharing session, until the session ends. Returns `stop`. */
export function startPositionReports(context) {
  const { platform, store } = context
  const endTimer = createTimer(platform.clock, update)
  const lastReportedFixTimes = new WeakMap()
  let lastFix = null
  let stopWatch = null

  const getSessions = () => Object.values(selectSharingSessions(store.getState()))

  function endFinishedSessions() {
    for (const session of getSessions()) {
      const { groupId } = session
      const hasLeftGroup = !selectGroup(store.getState(), groupId)
      if (hasLeftGroup || isSessionOver(session, platform.clock.now())) store.dispatch(sharingEnded({ groupId }))
    }
  }

  function reportIfDue(session) {
    const lastReportedFixTime = lastReportedFixTimes.get(session) ?? -Infinity
    if (Math.abs(lastFix.at - lastReportedFixTime) < REPORT_INTERVAL_MS) return
    lastReportedFixTimes.set(session, lastFix.at)
    store.dispatch(sendPositionReport(session.groupId, lastFix))
  }

  function handleFix(fix) {
    lastFix = fix
    update()
  }

  function releaseLocation() {
    endTimer.stop()
    stopWatch?.()
    stopWatch = null
    lastFix = null
  }

  // Also runs on every fix, because timers stall while a phone sleeps.
  function update() {
    endFinishedSessions()
    const sessions = getSessions()
    if (sessions.length === 0) {
      releaseLocation()
      return
    }

    endTimer.start(Math.min(...sessions.map((session) => session.endsAt)) - platform.clock.now())
    // The adapter restarts a watch that failed, and the map screen shows a missing permission.
    stopWatch ??= platform.location.watch({ mode: 'sharing' }, handleFix, () => {})
    if (lastFix && selectHasInternet(store.getState())) sessions.forEach(reportIfDue)
  }

  const stopWatching = watchSelector(context, selectInputs, update)

  return () => {
    stopWatching()
    releaseLocation()
  }
}
