import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { useDispatch, useSelector } from 'react-redux'

import { recordViewedCells, selectViewedCells } from '../../../store/mapAreas'
import { useAppTheme } from '../../../styles'
import { usePlatform } from '../..'
import { getMarkerColor, withOpacity } from '../colors'
import { useMapTexts } from '../hooks/useMapTexts'
import { getBounds, getCameraForBounds, MAX_ZOOM, MIN_ZOOM } from '../layout/camera'
import { getCellCoverage, listViewedQuadkeys } from '../layout/cells'
import { createCluster } from '../layout/clusters'
import { getAccuracyRadius } from '../layout/scene'
import { isMarkerPinned, listLabelTexts } from '../layout/symbols'
import { MapLabel } from '../MapLabel'

import { MarkerSymbol } from './MarkerSymbol'
import { OwnDot } from './OwnDot'

// The native map draws a marker as one bitmap: the symbol, with room for its halo, above its label.
const SYMBOL_AREA_SIZE = 64
const MARKER_HEIGHT = 92
const MARKER_ANCHOR = { x: 0.5, y: SYMBOL_AREA_SIZE / 2 / MARKER_HEIGHT }

/** Google's terrain under the same markers as the grid map. Offline, the cells never viewed online are grey. */
export function TerrainLayer({
  viewport,
  layer,
  markers,
  ownMarker,
  lineMarker,
  selectedId,
  setCamera,
  onClusterPress
}) {
  const dispatch = useDispatch()
  const { TerrainMap } = usePlatform()
  const { colors, dark } = useAppTheme()
  const texts = useMapTexts()
  const viewedCells = useSelector(selectViewedCells)
  const mapRef = useRef(null)
  const draggedCameraRef = useRef(null)
  const { camera, width, height } = viewport
  const { lat, lon, zoom } = camera

  useEffect(() => {
    const draggedCamera = draggedCameraRef.current
    draggedCameraRef.current = null
    if (draggedCamera?.lat === lat && draggedCamera.lon === lon && draggedCamera.zoom === zoom) return
    mapRef.current.showBounds(getBounds({ camera: { lat, lon, zoom }, width, height }))
  }, [lat, lon, zoom, width, height])

  const isRecording = layer.isOnline && layer.areTilesLoaded
  const viewedQuadkeys = isRecording ? listViewedQuadkeys(viewport).join() : ''
  useEffect(() => {
    // A cell that cannot be stored is grey offline, which is the safe error.
    if (viewedQuadkeys) dispatch(recordViewedCells(viewedQuadkeys.split(','))).catch(() => {})
  }, [dispatch, viewedQuadkeys])

  function handleBoundsChange(bounds, { isGesture }) {
    if (!isGesture) return
    const draggedCamera = getCameraForBounds(bounds, width)
    draggedCameraRef.current = draggedCamera
    setCamera(() => draggedCamera)
  }

  const findCluster = (ids) => {
    const clusteredMarkers = markers.filter((marker) => ids.includes(marker.id))
    return clusteredMarkers.length > 0 ? createCluster(clusteredMarkers) : null
  }

  function getSymbol(cluster) {
    // The native clusters follow `markers` one render later.
    if (!cluster) return { content: <View /> }
    const [label] = listLabelTexts(cluster)
    const { kind, name, isOld } = cluster.markers[0]
    const isSelected = cluster.id === selectedId
    return {
      accessibilityLabel: texts.describeCluster(cluster),
      contentKey: JSON.stringify([label, kind, name, isOld, isSelected, cluster.markers.length, dark]),
      content: (
        <View style={styles.marker}>
          <View style={styles.symbol}>
            {kind === 'own' ? <OwnDot isOld={isOld} /> : <MarkerSymbol cluster={cluster} isSelected={isSelected} />}
          </View>
          {label && <MapLabel {...label} style={styles.label} />}
        </View>
      )
    }
  }

  function handlePress(ids) {
    const cluster = findCluster(ids)
    if (cluster) onClusterPress(cluster)
  }

  const allMarkers = ownMarker ? [...markers, ownMarker] : markers
  // The camera is known only when a drag ends, so the grey reaches half a screen beyond each edge.
  const unviewedCells = layer.isOnline
    ? []
    : getCellCoverage({ camera, width: 2 * width, height: 2 * height }, viewedCells).unviewedCells

  return (
    <TerrainMap
      ref={mapRef}
      style={{ width, height }}
      initialBounds={getBounds(viewport)}
      minZoom={MIN_ZOOM}
      maxZoom={MAX_ZOOM}
      isDark={dark}
      markerAnchor={MARKER_ANCHOR}
      markers={allMarkers.map((marker) => ({
        id: marker.id,
        position: marker.position,
        isClustered: marker !== ownMarker && !isMarkerPinned(marker, selectedId),
        ...getSymbol(createCluster([marker]))
      }))}
      getClusterSymbol={(ids) => getSymbol(findCluster(ids))}
      rectangles={unviewedCells.map(({ quadkey, ...bounds }) => ({
        id: quadkey,
        bounds,
        fillColor: withOpacity(colors.mapUncached, 0.85),
        strokeColor: colors.mapUncachedGrid
      }))}
      circles={[ownMarker, lineMarker]
        .filter((marker) => marker && getAccuracyRadius(marker.position, zoom) > 0)
        .map((marker) => ({
          id: `accuracy:${marker.id}`,
          position: marker.position,
          radius: marker.position.accuracy,
          fillColor: withOpacity(getMarkerColor(colors, marker), 0.15)
        }))}
      line={
        ownMarker && lineMarker
          ? { positions: [ownMarker.position, lineMarker.position], color: getMarkerColor(colors, lineMarker) }
          : null
      }
      onMarkerPress={(id) => handlePress([id])}
      onClusterPress={handlePress}
      // Fixing the camera keeps a new position from moving the map under the user's finger.
      onGestureStart={() => setCamera((currentCamera) => currentCamera)}
      onBoundsChange={handleBoundsChange}
      onLoad={layer.handleTilesLoaded}
    />
  )
}

const styles = StyleSheet.create({
  marker: { height: MARKER_HEIGHT, minWidth: SYMBOL_AREA_SIZE + 12, maxWidth: 200, alignItems: 'center' },
  symbol: { height: SYMBOL_AREA_SIZE, justifyContent: 'center' },
  label: { marginTop: -7 }
})
