import { View } from 'react-native'

import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../../../styles'
import { TrailMap } from '../TrailMap'

const PANEL_OVERLAP = 24
const MIN_SWIPE_DISTANCE = 16

/** A map above a panel that is as high as its content, up to half of the screen.
 * The expanded panel replaces the map; a swipe on `header` expands or collapses it. */
export function MapWithPanel({ isReady, mapProps, isExpanded, onExpandedChange, header, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetY: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    onDeactivate: ({ translationY }) => onExpandedChange(translationY < 0)
  })

  if (!isReady) return null

  return (
    <>
      {!isExpanded && <TrailMap {...mapProps} isTerrainAllowed bottomInset={PANEL_OVERLAP} style={styles.map} />}
      <View
        style={[
          styles.panel,
          isExpanded ? styles.expandedPanel : styles.overlappingPanel,
          { paddingBottom: insets.bottom }
        ]}
      >
        <GestureDetector gesture={swipe}>
          <View collapsable={false}>
            <View style={styles.handle} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </View>
    </>
  )
}

const createStyles = ({ colors, radii, shadow }) => ({
  map: { flex: 1, marginBottom: -PANEL_OVERLAP },
  expandedPanel: { flex: 1 },
  panel: { backgroundColor: colors.surface },
  overlappingPanel: {
    ...shadow,
    maxHeight: '51%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 7,
    marginBottom: 1,
    borderRadius: 2,
    backgroundColor: colors.outline
  }
})
