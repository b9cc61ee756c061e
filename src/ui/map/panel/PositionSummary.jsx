import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Text, useFormat } from '../..'
import { useStyles } from '../../../styles'
import { formatCoordinateLines } from '../../sos/formatCoordinates'

import { BearingArrow } from './BearingArrow'
import { useOffsetText } from './useOffsetText'

const preventLineBreaks = (text) => text.replaceAll(' ', '\u00A0')

/** Where a selected marker is: its distance and bearing when `offset` is known, and its coordinates. */
export function PositionSummary({ position, offset, arrowColor, note }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDistance, formatNumber } = useFormat()
  const offsetText = useOffsetText(offset)

  const measurements = [
    note,
    Number.isFinite(position.altitude) && t('maps:position.altitude', { meters: formatNumber(position.altitude) }),
    position.accuracy > 0 && t('maps:position.accuracy', { distance: formatDistance(position.accuracy) })
  ].filter(Boolean)

  return (
    <View style={styles.card}>
      {offset && (
        <View accessible style={styles.offset}>
          <View style={styles.compass}>
            <BearingArrow bearingDegrees={offset.bearingDegrees} size={26} color={arrowColor} />
          </View>
          <View style={styles.texts}>
            <Text variant="titleLarge" face="slabBold">
              {offsetText}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('maps:position.bearing', { degrees: Math.round(offset.bearingDegrees) % 360 })}
            </Text>
          </View>
        </View>
      )}
      <View>
        <Text selectable variant="titleMedium">
          {formatCoordinateLines(position, t).map(preventLineBreaks).join(', ')}
        </Text>
        {measurements.length > 0 && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {measurements.map(preventLineBreaks).join(' · ')}
          </Text>
        )}
      </View>
    </View>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  card: {
    gap: spacing(1),
    paddingHorizontal: 16,
    paddingVertical: spacing(1.5),
    borderRadius: radii.card,
    backgroundColor: colors.background
  },
  offset: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  compass: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface
  },
  texts: { flex: 1 }
})
