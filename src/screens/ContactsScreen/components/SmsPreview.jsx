import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectProfile } from '../../../store/profile'
import { Card, Icon, SectionHeading, Text, useStyles } from '../../../ui'

/** The text that the contacts would receive. */
export function SmsPreview() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { displayName } = useSelector(selectProfile)

  return (
    <Card style={styles.card}>
      <SectionHeading>{t('sos:contacts.smsPreviewTitle')}</SectionHeading>
      <View accessible style={styles.bubble}>
        <Text>{t('sos:sms.help')}</Text>
        <View style={styles.position}>
          <Icon name="map-marker" size={20} color="primary" />
          <Text face="medium" color="primary" style={styles.positionLabel}>
            {t('sos:contacts.smsPreviewPosition')}
          </Text>
        </View>
        <Text>{displayName}</Text>
      </View>
    </Card>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  card: { gap: spacing(1) },
  bubble: {
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.bubble,
    borderBottomLeftRadius: radii.bubbleTail,
    backgroundColor: colors.surfaceVariant
  },
  position: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  positionLabel: { flexShrink: 1 }
})
