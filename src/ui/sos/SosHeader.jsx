import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AppHeader, HeaderAction } from '..'

export function SosHeader({ group, isActive }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <AppHeader
      title={t('sos:title')}
      subtitle={group.name}
      tone={isActive ? 'sos' : 'default'}
      actions={
        <HeaderAction
          icon="forum-outline"
          label={t('sos:openChat')}
          onPress={() => navigation.navigate('Chat', { groupId: group.id }, { pop: true })}
        />
      }
    />
  )
}
