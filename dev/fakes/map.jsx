import { useImperativeHandle } from 'react'
import { Pressable, View } from 'react-native'

/**
 * A terrain map with no tiles, for tests; see GoogleTerrainMap for the props. It clusters the markers that share a
 * position. The component carries the controls: `finishLoading()`, `startDrag()`, `dragTo(bounds)`,
 * `getBounds()`, `listRectangles()` and `isMounted()`.
 */
export function createFakeTerrainMap() {
  let mountedProps = null
  let bounds = null

  function moveTo(newBounds, isGesture) {
    bounds = newBounds
    mountedProps.onBoundsChange(bounds, { isGesture })
  }

  function FakeTerrainMap({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ showBounds: (newBounds) => moveTo(newBounds, false) }))

    function trackProps(view) {
      mountedProps = view && props
      bounds ??= props.initialBounds
    }

    return (
      <View ref={trackProps} style={props.style}>
        {groupByPosition(props.markers).map((markers) => {
          const ids = markers.map((marker) => marker.id)
          const isCluster = ids.length > 1
          const symbol = isCluster ? props.getClusterSymbol(ids) : markers[0]
          return (
            <Pressable
              key={ids[0]}
              accessibilityLabel={symbol.accessibilityLabel}
              onPress={() => (isCluster ? props.onClusterPress(ids) : props.onMarkerPress(ids[0]))}
            >
              {symbol.content}
            </Pressable>
          )
        })}
      </View>
    )
  }

  return Object.assign(FakeTerrainMap, {
    finishLoading: () => mountedProps.onLoad(),
    startDrag: () => mountedProps.onGestureStart(),
    dragTo: (newBounds) => moveTo(newBounds, true),
    getBounds: () => bounds,
    listRectangles: () => mountedProps.rectangles.map((rectangle) => rectangle.bounds),
    isMounted: () => mountedProps !== null
  })
}

function groupByPosition(markers) {
  const groups = new Map()
  for (const marker of markers) {
    const key = marker.isClustered ? `${marker.position.lat},${marker.position.lon}` : marker.id
    groups.set(key, [...(groups.get(key) ?? []), marker])
  }
  return [...groups.values()]
}
