import { useMemo } from 'react'

import { useTranslation } from 'react-i18next'

import { useMapCamera } from '../hooks/useMapCamera'
import { useMapLayer } from '../hooks/useMapLayer'
import { useOwnMarker } from '../hooks/useOwnMarker'
import { createCamera, MAX_ZOOM, MIN_ZOOM } from '../layout/camera'
import { clusterMarkers } from '../layout/clusters'
import { layOutControls } from '../layout/controls'
import { DETAIL_ZOOM, framePositions, listInitialPositions, listPositions } from '../layout/framing'

import { ButtonGroup } from './ButtonGroup'
import { EmptyMapMessage } from './EmptyMapMessage'
import { GridLayer } from './GridLayer'
import { LayerNote } from './LayerNote'
import { MapLegend } from './MapLegend'
import { TerrainLayer } from './TerrainLayer'

/** A TrailMap of a known `size`: the camera, one of the two layers and the controls. */
export function MapViewport({
  size,
  overhang,
  markers,
  ownPosition,
  line,
  selectedId,
  isInteractive,
  isTerrainAllowed,
  onSelect
}) {
  const { t } = useTranslation()
  const ownMarker = useOwnMarker(ownPosition)
  const initialPositions = useMemo(
    () => listInitialPositions({ markers, ownPosition, selectedId }),
    [markers, ownPosition, selectedId]
  )
  const initialViewport = { ...size, camera: framePositions(initialPositions, size) }
  const layer = useMapLayer({ isTerrainAllowed, initialViewport })
  const frame = { ...size, hasNote: layer.noteReason !== null }
  const { camera, setCamera, moveCamera, holdCamera } = useMapCamera({
    automaticCamera: framePositions(initialPositions, frame),
    selectedId,
    // The native map animates by itself.
    isAnimated: !layer.isTerrain
  })
  const viewport = { ...size, camera }

  const zoomBy = (zoomDelta) => moveCamera(createCamera(camera, camera.zoom + zoomDelta))

  function handleClusterPress(cluster) {
    // Markers at one spot, such as a hut, never separate, so a press selects the first of them.
    if (clusterMarkers(cluster.markers, MAX_ZOOM).length > 1 && camera.zoom < MAX_ZOOM) {
      const clusterCamera = framePositions(listPositions(cluster.markers), { ...frame, maxZoom: MAX_ZOOM })
      moveCamera(createCamera(clusterCamera, Math.max(clusterCamera.zoom, camera.zoom + 1)))
    } else if (onSelect) {
      holdCamera(cluster.id)
      onSelect(cluster.id)
    }
  }

  const framingButtons = [
    markers.length > 0 && {
      icon: 'fit-to-screen-outline',
      label: t('maps:map.fitAll'),
      onPress: () => moveCamera(framePositions(listPositions(markers, ownPosition), frame))
    },
    ownPosition && {
      icon: 'crosshairs-gps',
      label: t('maps:map.centerOnMe'),
      onPress: () => moveCamera(createCamera(ownPosition, Math.max(camera.zoom, DETAIL_ZOOM)))
    }
  ].filter(Boolean)
  const zoomButtons = [
    { icon: 'plus', label: t('maps:map.zoomIn'), disabled: camera.zoom >= MAX_ZOOM, onPress: () => zoomBy(1) },
    { icon: 'minus', label: t('maps:map.zoomOut'), disabled: camera.zoom <= MIN_ZOOM, onPress: () => zoomBy(-1) }
  ]
  const layerButton = layer.isTerrain
    ? { icon: 'grid', label: t('maps:map.showGrid'), onPress: layer.toggleLayer }
    : { icon: 'terrain', label: t('maps:map.showTerrain'), onPress: layer.toggleLayer }

  const isEmpty = initialPositions.length === 0 && !layer.isTerrain
  const boxes = layOutControls(size, {
    framingButtonCount: framingButtons.length,
    isInteractive: isInteractive && !isEmpty,
    layer
  })
  const layerProps = {
    viewport,
    markers,
    ownMarker,
    lineMarker: markers.find((marker) => marker.id === line),
    selectedId,
    setCamera,
    onClusterPress: handleClusterPress
  }

  return (
    <>
      {layer.isTerrain ? (
        <TerrainLayer {...layerProps} layer={layer} />
      ) : (
        <GridLayer
          {...layerProps}
          overhang={overhang}
          obstacles={Object.values(boxes).filter(Boolean)}
          isInteractive={isInteractive}
          moveCamera={moveCamera}
        />
      )}
      {isEmpty && <EmptyMapMessage size={size} />}
      {boxes.note && <LayerNote box={boxes.note} reason={layer.noteReason} />}
      <MapLegend box={boxes.legend} viewport={viewport} onMove={moveCamera} onZoom={zoomBy} />
      {boxes.layer && <ButtonGroup box={boxes.layer} buttons={[layerButton]} />}
      {boxes.zoom && <ButtonGroup box={boxes.zoom} buttons={zoomButtons} />}
      {boxes.framing && <ButtonGroup box={boxes.framing} buttons={framingButtons} />}
    </>
  )
}
