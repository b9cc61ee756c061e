import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { InfoNote, SectionHeading, usePlatform, useStyles } from '../../../ui'

const LIMIT_ICONS = {
  android: {
    forceStop: 'close-circle-outline',
    androidRestart: 'restart',
    androidSilence: 'volume-off',
    batterySaver: 'battery-alert-variant-outline',
    textMessage: 'message-text-outline'
  },
  ios: {
    lockedIphone: 'cellphone-lock',
    forceQuit: 'close-circle-outline',
    iosRestart: 'restart',
    iosSilence: 'volume-off',
    batterySaver: 'battery-alert-variant-outline',
    textMessage: 'message-text-outline'
  }
}

/** What this phone's operating system does whatever its settings. */
export function LimitsSection() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { os } = usePlatform().config

  return (
    <View style={styles.section}>
      <SectionHeading>{t('alerts:readiness.sections.limits')}</SectionHeading>
      {Object.entries(LIMIT_ICONS[os]).map(([name, icon]) => (
        <InfoNote key={name} icon={icon} style={styles.note}>
          {t(`alerts:readiness.limits.${name}`)}
        </InfoNote>
      ))}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  section: { gap: spacing(1.5), paddingHorizontal: 16 },
  note: { gap: 16, paddingHorizontal: 0 }
})
