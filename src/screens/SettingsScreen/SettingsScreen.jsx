import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppHeader, ListRow, Logo, Screen, SettingsSection, Text, usePlatform, useStyles } from '../../ui'
import { PrivacySection } from './components/PrivacySection'
import { ProfileSection } from './components/ProfileSection'
import { SafetySection } from './components/SafetySection'
import { TrackerSection } from './components/TrackerSection'

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { config } = usePlatform()

  return (
    <Screen header={<AppHeader title={t('common:settings.title')} />}>
      <ProfileSection />
      <SafetySection />
      <TrackerSection />
      <PrivacySection />
      <SettingsSection>
        <ListRow
          icon="information-outline"
          title={t('common:about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsSection>
      <View style={styles.version}>
        <Logo variant="icon" size={24} />
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('common:settings.version', { version: config.appVersion })}
        </Text>
      </View>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  version: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing(1) }
})
