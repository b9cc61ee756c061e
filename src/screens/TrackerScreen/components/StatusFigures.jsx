import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Icon, Text, useFormat, useStyles } from '../../../ui'

function describeBattery(t, { battery, isExternallyPowered }) {
  if (isExternallyPowered) return { icon: 'power-plug-outline', value: t('tracker:figures.pluggedIn') }
  if (battery === null) return { icon: 'battery-unknown', value: '—' }
  // The icon font has a glyph for every 10 %.
  const step = Math.round(battery / 10) * 10
  const icon = { 0: 'battery-outline', 100: 'battery' }[step] ?? `battery-${step}`
  return { icon, value: t('tracker:figures.percent', { percent: battery }) }
}

export function StatusFigures({ tracker, nodeCount }) {
  const { t } = useTranslation()
  const { formatNumber } = useFormat()
  const styles = useStyles(createStyles)

  const figures = [
    { ...describeBattery(t, tracker), label: t('tracker:figures.battery') },
    { icon: 'access-point', value: formatNumber(nodeCount), label: t('tracker:figures.nodes', { count: nodeCount }) }
  ]

  return (
    <View style={styles.figures}>
      {figures.map(({ icon, value, label }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <View style={styles.value}>
            <Icon name={icon} color="primary" />
            <Text variant="titleLarge">{value}</Text>
          </View>
          <Text variant="bodySmall" color="onSurfaceVariant" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing(1) },
  figure: { flexGrow: 1, alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 }
})
