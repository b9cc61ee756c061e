import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AppHeader, HeaderAction, Screen, Text, useIsCompact, useStyles } from '..'
import { CallEmergencyButton } from './CallEmergencyButton'

/** The frame of the SOS screens. During an SOS the header is red and "Call 112" never scrolls away. */
export function SosScreenLayout({ group, isActive, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()

  const header = (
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
  const reminder = isActive && (
    <View accessible>
      <Text face="bold" align="center">
        {t('sos:emergency.reminder')}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {t('sos:emergency.reminderDetail')}
      </Text>
    </View>
  )
  const footer = isActive && (
    <>
      {!isCompact && reminder}
      <CallEmergencyButton />
    </>
  )

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      {children}
      {isCompact && reminder}
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing(1.5) }
})
