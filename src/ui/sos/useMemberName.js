import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getMemberName } from '../../i18n'
import { createUnknownMember } from '../../protocol/reach'
import { selectMember } from '../../store/members'

/** The member's display name, or a label made from the id until the name arrives. */
export function useMemberName(groupId, memberId) {
  const { t } = useTranslation()
  const member = useSelector((state) => selectMember(state, groupId, memberId))
  return getMemberName(t, member ?? createUnknownMember(memberId))
}
