import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Text, useFormat, useNow, useStyles } from '..'
import { SECOND_MS } from '../../tools/durations'

/** The altitude and accuracy of `position` where they are known, and its age. */
export function PositionFacts({ position }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatAge, formatNumber } = useFormat()
  const now = useNow(SECOND_MS)

  const facts = [
    position.altitude !== null && {
      label: t('sos:position.altitude'),
      value: t('sos:position.meters', { value: formatNumber(position.altitude) })
    },
    position.accuracy !== null && {
      label: t('sos:position.accuracy'),
      value: t('sos:position.accuracyMeters', { value: formatNumber(position.accuracy) })
    },
    { label: t('sos:position.updated'), value: formatAge(position.at, now) }
  ].filter(Boolean)

  return (
    <View style={styles.facts}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {label}
          </Text>
          <Text variant="titleLarge" face="bold">
            {value}
          </Text>
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ colors, fontScale, spacing }) => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing(1),
    marginTop: spacing(1),
    paddingTop: spacing(1),
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant
  },
  fact: { minWidth: 94 * fontScale }
})
