import { getMemberName } from '../../i18n'
import { selectMember } from '../../store/members'

/** A message can arrive before its sender's profile. */
export const getSenderName = (t, state, groupId, memberId) =>
  getMemberName(t, selectMember(state, groupId, memberId) ?? { memberId })
