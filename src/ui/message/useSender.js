import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { getMemberName } from '../../i18n'
import { createUnknownMember } from '../../protocol/reach'
import { selectMember } from '../../store/members'

// A member record changes with each of the member's messages (`lastHeardAt`). Selecting only these
// fields keeps the member's other bubbles from rendering again.
function selectSenderIdentity(state, { groupId, senderId }) {
  const { memberId, displayName, source } = selectMember(state, groupId, senderId) ?? createUnknownMember(senderId)
  return { memberId, displayName, source }
}

/** `displayName` is null until the sender's profile arrives; `name` always has a value. */
export function useSender(message) {
  const { t } = useTranslation()
  const identity = useSelector((state) => selectSenderIdentity(state, message), shallowEqual)
  return { ...identity, name: getMemberName(t, identity), isCompanion: identity.source === 'radio' }
}
