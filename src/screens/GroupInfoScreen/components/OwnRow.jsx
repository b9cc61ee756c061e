import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectProfile } from '../../../store/profile'
import { ListRow, MemberAvatar, Text } from '../../../ui'

export function OwnRow({ group }) {
  const { t } = useTranslation()
  const { displayName } = useSelector(selectProfile)

  return (
    <ListRow
      leading={<MemberAvatar memberId={group.memberId} name={displayName} />}
      title={displayName}
      description={
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('common:you')}
        </Text>
      }
    />
  )
}
