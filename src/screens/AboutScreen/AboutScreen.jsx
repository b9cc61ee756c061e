import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import {
  AppHeader,
  EmblemCard,
  IconTile,
  InfoNote,
  Logo,
  Screen,
  SettingsSection,
  Text,
  usePlatform,
  useStyles
} from '../../ui'
import { LicenseSection } from './components/LicenseSection'

const OBSERVERS = [
  { key: 'group', icon: 'account-group-outline', tone: 'primary' },
  { key: 'server', icon: 'web', tone: 'internet' },
  { key: 'radios', icon: 'access-point', tone: 'radio' },
  { key: 'google', icon: 'map-outline', tone: 'muted' }
]

export function AboutScreen() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { config } = usePlatform()

  return (
    <Screen padded={false} header={<AppHeader title={t('common:about.title')} />}>
      <EmblemCard renderEmblem={(size) => <Logo variant="icon" size={size} />}>
        <View style={styles.identity}>
          <Text variant="headlineSmall">{t('common:appName')}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t('common:about.version', { version: config.appVersion })}
          </Text>
        </View>
        <Text color="onSurfaceVariant" align="center">
          {t('common:about.meaning')}
        </Text>
      </EmblemCard>
      <View style={styles.sections}>
        <InfoNote tone="muted" icon="phone">
          {t('common:about.emergency')}
        </InfoNote>
        <SettingsSection title={t('common:about.whoSees')} dividerInset={0}>
          {OBSERVERS.map(({ key, icon, tone }) => (
            <View key={key} accessible style={styles.observer}>
              <View style={styles.observerHeading}>
                <IconTile icon={icon} tone={tone} size={40} />
                <Text variant="titleMedium" style={styles.observerName}>
                  {t(`common:about.observer.${key}`)}
                </Text>
              </View>
              <Text color="onSurfaceVariant">{t(`common:about.sees.${key}`)}</Text>
            </View>
          ))}
        </SettingsSection>
        <LicenseSection />
        <Text variant="bodySmall" color="onSurfaceVariant" align="center">
          {t('common:about.trademark')}
        </Text>
      </View>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  identity: { alignItems: 'center' },
  sections: { gap: spacing(2), paddingHorizontal: 16 },
  observer: { gap: spacing(1), padding: 16 },
  observerHeading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  observerName: { flex: 1 }
})
