import { memo } from 'react'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import { Text } from '..'

import { LABEL_PADDING } from './layout/scene'

/** Text on the map grows only this far, or it would hide the map. The lists beside it follow the full font scale. */
export const MAX_MAP_FONT_SCALE = 1.15

/** When the label is too narrow, `title` is shortened and `detail` is not. */
export const MapLabel = memo(function MapLabel({ title, detail, separator = ' · ', isStacked = false, style }) {
  const styles = useStyles(createStyles)
  const textProps = { variant: 'bodySmall', numberOfLines: 1, maxFontSizeMultiplier: MAX_MAP_FONT_SCALE }

  return (
    <View style={[styles.label, isStacked && styles.stacked, style]}>
      <Text {...textProps} face="medium" style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text {...textProps} color="onSurfaceVariant" style={styles.detail}>
          {isStacked ? detail : separator.replaceAll(' ', '\u00A0') + detail}
        </Text>
      )}
    </View>
  )
})

const createStyles = ({ colors, radii }) => ({
  label: {
    flexDirection: 'row',
    maxWidth: '100%',
    paddingHorizontal: LABEL_PADDING.x,
    paddingVertical: LABEL_PADDING.y,
    borderRadius: radii.label,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)'
  },
  stacked: { flexDirection: 'column', alignItems: 'center' },
  title: { flexShrink: 1, maxWidth: '100%' },
  detail: { flexShrink: 0 }
})
