import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getMemberName } from '../../i18n'
import { selectMember, selectMembers } from '../../store/members'
import { selectIncomingSosAlerts } from '../../store/sos'
import { useFormat } from '../../ui'

import { listMemberEntries } from './memberEntries'

/** The entries of `listMemberEntries`, each with its `name` and the `age` of its position in words. */
export function useMemberEntries({ groupId, focus, ownPosition, now }) {
  const { t } = useTranslation()
  const { formatAge } = useFormat()
  const currentMembers = useSelector((state) => selectMembers(state, groupId))
  const sosAlerts = useSelector(selectIncomingSosAlerts)
  const focusedMember = useSelector((state) => focus && selectMember(state, groupId, focus.memberId))

  // A message can come from the user, from a member who has left, or from one whose profile has not arrived.
  const isFocusUnlisted = focus && !currentMembers.some((member) => member.memberId === focus.memberId)
  const members = isFocusUnlisted ? [...currentMembers, focusedMember ?? { memberId: focus.memberId }] : currentMembers
  const sosMemberIds = sosAlerts.filter((alert) => alert.groupId === groupId).map((alert) => alert.memberId)

  return listMemberEntries({ members, sosMemberIds, focus, ownPosition, now }).map((entry) => ({
    ...entry,
    name: getMemberName(t, entry.member),
    age: entry.position && formatAge(entry.position.at, now)
  }))
}
