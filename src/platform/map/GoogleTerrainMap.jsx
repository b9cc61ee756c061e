import { useImperativeHandle, useRef } from 'react'

import ClusteredMapView from 'react-native-map-clustering'
import { Circle, Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps'

import { toBounds, toCoordinate, toCorners, toRegion } from './regions'
import { SnapshotMarker } from './SnapshotMarker'

const MOVE_DURATION_MS = 250

// In supercluster's units. The library clusters one or two zoom levels below the camera's, so this is 72 to 144 dp.
const CLUSTER_RADIUS = 72

/**
 * Google's terrain map. Mounting it in a build that has no Maps key crashes the app.
 *
 * Bounds are `{ north, west, south, east }`. A symbol is `{ content, contentKey, accessibilityLabel }`.
 * - `ref.showBounds(bounds)` moves the camera; `onBoundsChange(bounds, { isGesture })` follows every move, and
 *   `onGestureStart()` precedes one that the user makes.
 * - `markers`: `{ id, position, isClustered, ...symbol }`. `getClusterSymbol(ids)` returns a cluster's symbol.
 * - `rectangles`: `{ id, bounds, fillColor, strokeColor }`. `circles`: `{ id, position, radius, fillColor }`.
 * - `line`: `{ positions, color }` or null.
 * - `onLoad` reports that the tiles are drawn. The SDK has no event for tiles that fail.
 */
export function GoogleTerrainMap({
  ref,
  initialBounds,
  minZoom,
  maxZoom,
  markers,
  markerAnchor,
  getClusterSymbol,
  rectangles,
  circles,
  line,
  isDark,
  onMarkerPress,
  onClusterPress,
  onGestureStart,
  onBoundsChange,
  onLoad,
  style
}) {
  const mapRef = useRef(null)
  const clusterIndexRef = useRef(null)
  const isReadyRef = useRef(false)
  const pendingBoundsRef = useRef(null)

  function showBounds(bounds) {
    if (isReadyRef.current) mapRef.current.animateToRegion(toRegion(bounds), MOVE_DURATION_MS)
    else pendingBoundsRef.current = bounds
  }
  useImperativeHandle(ref, () => ({ showBounds }))

  function handleMapReady() {
    isReadyRef.current = true
    if (pendingBoundsRef.current) showBounds(pendingBoundsRef.current)
  }

  function renderCluster({ id, geometry }) {
    const ids = clusterIndexRef.current.getLeaves(id, Infinity).map((leaf) => leaf.properties.identifier)
    const { content, ...symbolProps } = getClusterSymbol(ids)
    const [lon, lat] = geometry.coordinates
    return (
      <SnapshotMarker
        key={`cluster:${ids[0]}`}
        coordinate={toCoordinate({ lat, lon })}
        anchor={markerAnchor}
        onPress={() => onClusterPress(ids)}
        {...symbolProps}
      >
        {content}
      </SnapshotMarker>
    )
  }

  return (
    <ClusteredMapView
      ref={mapRef}
      superClusterRef={clusterIndexRef}
      style={style}
      provider={PROVIDER_GOOGLE}
      mapType="terrain"
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      initialRegion={toRegion(initialBounds)}
      minZoomLevel={minZoom}
      maxZoomLevel={maxZoom}
      radius={CLUSTER_RADIUS}
      renderCluster={renderCluster}
      animationEnabled={false}
      spiralEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={handleMapReady}
      onMapLoaded={() => onLoad()}
      onRegionChangeStart={(region, { isGesture }) => isGesture && onGestureStart()}
      onRegionChangeComplete={(region, { isGesture }) => onBoundsChange(toBounds(region), { isGesture })}
    >
      {/* The library clusters the direct children that have `coordinate`, unless `cluster` is false. */}
      {markers.map(({ id, position, isClustered, content, ...symbolProps }) => (
        <SnapshotMarker
          key={id}
          identifier={id}
          coordinate={toCoordinate(position)}
          // Never true: the props become the point's properties, where supercluster reads `cluster` as its own flag.
          cluster={isClustered ? undefined : false}
          anchor={markerAnchor}
          zIndex={isClustered ? 0 : 1}
          onPress={() => onMarkerPress(id)}
          {...symbolProps}
        >
          {content}
        </SnapshotMarker>
      ))}
      {rectangles.map(({ id, bounds, ...colors }) => (
        <Polygon key={id} coordinates={toCorners(bounds)} strokeWidth={1} {...colors} />
      ))}
      {circles.map(({ id, position, radius, fillColor }) => (
        <Circle
          key={id}
          center={toCoordinate(position)}
          radius={radius}
          fillColor={fillColor}
          strokeColor={fillColor}
          zIndex={1}
        />
      ))}
      {line && (
        <Polyline coordinates={line.positions.map(toCoordinate)} strokeColor={line.color} strokeWidth={3} zIndex={2} />
      )}
    </ClusteredMapView>
  )
}
