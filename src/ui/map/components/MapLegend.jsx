import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import Svg, { Path } from 'react-native-svg'

import { useAppTheme, useStyles } from '../../../styles'
import { Text, useFormat } from '../..'
import { getMetersPerDp, panCamera } from '../layout/camera'

import { ScaleBar } from './ScaleBar'

const MAX_SCALE_LENGTH = 72

// The direction in which the map's content moves.
const PAN_DIRECTIONS = { north: [0, 1], east: [-1, 0], south: [0, -1], west: [1, 0] }

/** North arrow and scale. For a screen reader it also describes the map and moves it, in place of the gestures. */
export function MapLegend({ box, viewport, onMove, onZoom }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useAppTheme()
  const { formatDistance } = useFormat()
  const { camera, width, height } = viewport

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName in PAN_DIRECTIONS) {
      const [x, y] = PAN_DIRECTIONS[actionName]
      onMove(panCamera(camera, { x: (x * width) / 2, y: (y * height) / 2 }))
    } else {
      onZoom(actionName === 'zoomIn' ? 1 : -1)
    }
  }

  return (
    <View style={[styles.container, box]}>
      <View
        accessible
        role="img"
        aria-label={t('maps:map.summary', { width: formatDistance(width * getMetersPerDp(camera)) })}
        accessibilityActions={[
          { name: 'zoomIn', label: t('maps:map.zoomIn') },
          { name: 'zoomOut', label: t('maps:map.zoomOut') },
          ...Object.keys(PAN_DIRECTIONS).map((name) => ({ name, label: t(`maps:map.move.${name}`) }))
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.legend}
      >
        <Svg width={12} height={20} viewBox="0 0 12 20">
          <Path d="M6 1 1 18l5-4z" fill={colors.primary} stroke={colors.primary} strokeLinejoin="round" />
          <Path d="M6 1l5 17-5-4z" fill="none" stroke={colors.primary} strokeLinejoin="round" />
        </Svg>
        <Text variant="labelSmall" maxFontSizeMultiplier={1} style={styles.north}>
          {t('maps:compass.n')}
        </Text>
        <ScaleBar camera={camera} maxLength={MAX_SCALE_LENGTH} />
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  container: { position: 'absolute', flexDirection: 'row', pointerEvents: 'none' },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 9,
    borderRadius: 12,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)'
  },
  north: { marginLeft: 2, marginRight: 10, color: colors.primary }
})
