import { useMemo } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { GestureDetector } from 'react-native-gesture-handler'
import Svg from 'react-native-svg'

import { useAppTheme } from '../../../styles'
import { getMarkerColor } from '../colors'
import { useMapGestures } from '../hooks/useMapGestures'
import { useMapTexts } from '../hooks/useMapTexts'
import { projectPosition } from '../layout/camera'
import { clusterMarkers, createCluster } from '../layout/clusters'
import { getCenteredBox } from '../layout/labels'
import { layOutScene } from '../layout/scene'
import { isMarkerPinned } from '../layout/symbols'
import { MapLabel, MAX_MAP_FONT_SCALE } from '../MapLabel'

import { AccuracyCircle } from './AccuracyCircle'
import { Annotations } from './Annotations'
import { BearingLine } from './BearingLine'
import { DistanceRings } from './DistanceRings'
import { GridLines } from './GridLines'
import { MarkerSymbol } from './MarkerSymbol'
import { OwnDot } from './OwnDot'

const TOUCH_TARGET_SIZE = { width: 58, height: 48 }

// Clusters are computed again only when the zoom crosses one of these steps, not on every frame.
const CLUSTER_ZOOM_STEP = 0.25

/** The map that needs no tiles. It draws only what is known: coordinates, distances and reported positions. */
export function GridLayer({
  viewport,
  overhang,
  obstacles,
  markers,
  ownMarker,
  lineMarker,
  selectedId,
  isInteractive,
  setCamera,
  moveCamera,
  onClusterPress
}) {
  const { colors, fontScale } = useAppTheme()
  const texts = useMapTexts()
  const gesture = useMapGestures({ viewport, setCamera, moveCamera, isEnabled: isInteractive })

  const clusterZoom = Math.floor(viewport.camera.zoom / CLUSTER_ZOOM_STEP) * CLUSTER_ZOOM_STEP
  const clusters = useMemo(() => {
    const pinnedMarkers = markers.filter((marker) => isMarkerPinned(marker, selectedId))
    const otherMarkers = markers.filter((marker) => !isMarkerPinned(marker, selectedId))
    return [...pinnedMarkers.map((marker) => createCluster([marker])), ...clusterMarkers(otherMarkers, clusterZoom)]
  }, [markers, selectedId, clusterZoom])

  const { grid, rings, own, symbols, labels, annotations } = layOutScene({
    viewport,
    clusters,
    ownMarker,
    obstacles,
    fontScale: Math.min(fontScale, MAX_MAP_FONT_SCALE),
    texts
  })
  const canvasSize = { width: viewport.width, height: viewport.height + overhang }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View aria-hidden style={styles.drawing}>
          <Svg {...canvasSize}>
            {own && <DistanceRings center={own.point} rings={rings} hasTicks />}
            <GridLines grid={grid} size={canvasSize} />
            {own && <AccuracyCircle point={own.point} radius={own.accuracyRadius} color={colors.primary} />}
            {symbols.map(({ id, point, accuracyRadius, cluster }) => (
              <AccuracyCircle
                key={id}
                point={point}
                radius={accuracyRadius}
                color={getMarkerColor(colors, cluster.markers[0])}
              />
            ))}
            {own && lineMarker && (
              <BearingLine
                from={own.point}
                to={projectPosition(viewport, lineMarker.position)}
                color={getMarkerColor(colors, lineMarker)}
              />
            )}
            <Annotations annotations={annotations} />
          </Svg>
          {labels.map(({ id, box, ...text }) => (
            <View key={id} style={[styles.item, box]}>
              <MapLabel {...text} />
            </View>
          ))}
        </View>
        {symbols.map(({ id, point, cluster }, index) => (
          <Pressable
            key={id}
            role={isInteractive ? 'button' : 'img'}
            aria-label={texts.describeCluster(cluster)}
            aria-selected={id === selectedId}
            onPress={isInteractive ? () => onClusterPress(cluster) : undefined}
            style={({ pressed }) => [
              styles.item,
              getCenteredBox(point, TOUCH_TARGET_SIZE),
              { zIndex: symbols.length - index },
              pressed && isInteractive && styles.pressed
            ]}
          >
            <MarkerSymbol cluster={cluster} isSelected={id === selectedId} />
          </Pressable>
        ))}
        {own && (
          <View style={[styles.item, styles.ownDot, own.box, { zIndex: symbols.length + 1 }]}>
            <OwnDot isOld={ownMarker.isOld} hasHalo={!own.isBadge} />
          </View>
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  item: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  ownDot: { pointerEvents: 'none' },
  pressed: { transform: [{ scale: 0.92 }] }
})
