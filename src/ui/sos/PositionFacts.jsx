import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Strong, Text, useFormat, useIsCompact, useNow, useStyles } from '..'
import { SECOND_MS } from '../../tools/durations'

/** The altitude and accuracy of `position` where they are known, and its age. `isBrief` omits the age. */
export function PositionFacts({ position, isBrief = false }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatAge, formatNumber } = useFormat()
  const isInline = useIsCompact() || isBrief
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
    !isBrief && { label: t('sos:position.updated'), value: formatAge(position.at, now) }
  ].filter(Boolean)

  if (isInline) {
    return (
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <Text key={label}>
            {label} <Strong>{value}</Strong>
          </Text>
        ))}
      </View>
    )
  }

  return (
    <View style={[styles.facts, styles.columns]}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.column}>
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

const createStyles = ({ colors, spacing }) => ({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  columns: {
    marginTop: spacing(0.75),
    paddingTop: spacing(1),
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant
  },
  column: { minWidth: 88 }
})
