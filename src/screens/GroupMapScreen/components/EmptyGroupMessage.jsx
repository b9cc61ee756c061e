import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../ui'
import { PanelMessage } from '../../../ui/map/panel'

export function EmptyGroupMessage({ groupId, hasMembers }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  if (hasMembers) {
    return (
      <PanelMessage
        icon="map-marker-question-outline"
        title={t('maps:group.noPositions.title')}
        message={t('maps:group.noPositions.message')}
      />
    )
  }
  return (
    <PanelMessage
      icon="account-multiple-outline"
      title={t('maps:group.noMembers.title')}
      message={t('maps:group.noMembers.message')}
    >
      <Button
        icon="account-multiple-plus-outline"
        label={t('maps:group.noMembers.invite')}
        onPress={() => navigation.navigate('Invite', { groupId })}
      />
    </PanelMessage>
  )
}
