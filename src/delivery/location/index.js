import { selectIsForeground } from '../../store/app'
import { getFreshPosition, resumeLocationShares } from '../../store/location'
import { selectIncomingSosAlerts } from '../../store/sos'
import { watchSelector } from '../watchSelector'

// Changes with each repeat of an SOS whose banner the user can see, and is empty when there is none.
function selectVisibleSosVersion(state) {
  if (!selectIsForeground(state)) return ''
  const alerts = selectIncomingSosAlerts(state).filter((alert) => !alert.isHidden)
  return alerts.map((alert) => `${alert.key}:${alert.counter}`).join()
}

/**
 * Takes a fix in two cases only: to finish a "Send location" that a restart interrupted, and to
 * show the distance to an incoming SOS.
 */
export function startLocationService(context) {
  const { dispatch } = context.store
  dispatch(resumeLocationShares())
  const stop = watchSelector(context, selectVisibleSosVersion, (version) => version && dispatch(getFreshPosition()))
  return { stop }
}
