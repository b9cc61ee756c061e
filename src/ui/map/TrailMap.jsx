import { View } from 'react-native'

import { useStyles } from '../../styles'

import { getGroundColors } from './colors'
import { MapViewport } from './components/MapViewport'
import { useLayoutSize } from './hooks/useLayoutSize'

/**
 * A map of `markers` and the user's own position.
 *
 * - A marker is `{ id, kind: 'member' | 'sos' | 'node', position, name, memberId, detail, isOld, accessibilityLabel }`.
 *   Earlier markers get their labels first.
 * - `line` is the id of the marker that a dotted line joins to the user.
 * - `bottomInset` is the height that a sheet or card covers at the lower edge.
 * - `isTerrainAllowed` permits Google's terrain map, which tells Google the area in view.
 */
export function TrailMap({
  markers,
  ownPosition = null,
  selectedId = null,
  line = selectedId,
  bottomInset = 0,
  isInteractive = true,
  isTerrainAllowed = false,
  onSelect,
  style
}) {
  const styles = useStyles(createStyles)
  const [size, handleLayout] = useLayoutSize()

  return (
    <View testID="trail-map" onLayout={handleLayout} style={[styles.map, style]}>
      {size?.height > bottomInset && (
        <MapViewport
          size={{ width: size.width, height: size.height - bottomInset }}
          overhang={bottomInset}
          markers={markers}
          ownPosition={ownPosition}
          line={line}
          selectedId={selectedId}
          isInteractive={isInteractive}
          isTerrainAllowed={isTerrainAllowed}
          onSelect={onSelect}
        />
      )}
    </View>
  )
}

const createStyles = (theme) => ({
  map: { overflow: 'hidden', backgroundColor: getGroundColors(theme).ground }
})
