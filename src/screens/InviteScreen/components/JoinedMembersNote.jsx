import { useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getMemberName } from '../../../i18n'
import { selectMembers } from '../../../store/members'
import { InfoNote } from '../../../ui'

/** Names the members who joined while the code was on screen. */
export function JoinedMembersNote({ groupId }) {
  const { t } = useTranslation()
  const members = useSelector((state) => selectMembers(state, groupId))
  const [initialIds] = useState(() => new Set(members.map(({ memberId }) => memberId)))
  const names = members.filter(({ memberId }) => !initialIds.has(memberId)).map((member) => getMemberName(t, member))
  if (names.length === 0) return null

  return (
    <View aria-live="polite">
      <InfoNote tone="primary" icon="account-check-outline">
        {t('common:invite.joined', { count: names.length, names: names.join(', ') })}
      </InfoNote>
    </View>
  )
}
