import { MINUTE_MS } from '../../tools/durations'
import { compareByDistance, getOffset } from '../../ui/map/panel/offsets'

const OLD_POSITION_AGE_MS = 30 * MINUTE_MS

const compareByRecency = (first, second) => (second.position?.at ?? 0) - (first.position?.at ?? 0)
const compareBySos = (first, second) => second.isSos - first.isSos

/**
 * One entry for each of `members`: an SOS first, then the nearest, then the most recent, then those with no position.
 * `focus` (`{ memberId, position }`) shows the position of one message in place of that member's latest.
 */
export function listMemberEntries({ members, sosMemberIds, focus, ownPosition, now }) {
  return members
    .map((member) => {
      const { memberId, lastPosition } = member
      const position = focus?.memberId === memberId ? focus.position : lastPosition
      const hasNewerPosition = Boolean(lastPosition && lastPosition.at > position.at)
      return {
        id: memberId,
        member,
        position,
        route: hasNewerPosition ? null : (lastPosition?.route ?? null),
        offset: getOffset(ownPosition, position),
        isOld: Boolean(position) && now - position.at > OLD_POSITION_AGE_MS,
        isSos: sosMemberIds.includes(memberId),
        hasNewerPosition
      }
    })
    .sort(
      (first, second) =>
        compareBySos(first, second) || compareByDistance(first, second) || compareByRecency(first, second)
    )
}
