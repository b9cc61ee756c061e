import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, EmptyState } from '../../../ui'
import { useMemberName } from '../../../ui/sos'
import { AlertHeading } from './AlertHeading'

export function CancelledAlert({ alert }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const name = useMemberName(alert.groupId, alert.memberId)

  return (
    <>
      <AlertHeading
        alert={alert}
        name={name}
        title={t('sos:incoming.cancelledHeading', { name })}
        routes={alert.cancel.routes}
        sentAt={alert.cancel.createdAt}
      />
      <EmptyState
        icon="check-circle-outline"
        title={t('sos:incoming.cancelledTitle')}
        message={t('sos:incoming.cancelledNote')}
      />
      <Button
        icon="forum-outline"
        label={t('sos:openChat')}
        onPress={() => navigation.navigate('Chat', { groupId: alert.groupId }, { pop: true })}
      />
    </>
  )
}
