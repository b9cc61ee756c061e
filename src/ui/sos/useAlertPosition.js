import { useSelector } from 'react-redux'

import { MAX_FIX_AGE_MS } from '../../protocol/positions'
import { selectMember } from '../../store/members'

/**
 * Where to look for the author of `alert`. An alert without a current fix yields to a newer
 * position from another source, such as the author's tracker. `isOld` is true when the position
 * was already out of date when the last alert left.
 */
export function useAlertPosition(alert) {
  const memberPosition = useSelector((state) => selectMember(state, alert.groupId, alert.memberId)?.lastPosition)
  const isOld = (position) => alert.sentAt - position.at > MAX_FIX_AGE_MS

  const hasCurrentFix = alert.position !== null && !isOld(alert.position)
  const hasNewerPosition = memberPosition && (!alert.position || memberPosition.at > alert.position.at)
  const position = !hasCurrentFix && hasNewerPosition ? memberPosition : alert.position
  return { position, isOld: position !== null && isOld(position) }
}
