import { memo } from 'react'
import { View } from 'react-native'

import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg'

import { useAppTheme, useStyles } from '../../styles'
import { getDistanceMeters } from '../../tools/geometry'

import { getGroundColors, getMarkerColor } from './colors'
import { AccuracyCircle } from './components/AccuracyCircle'
import { Annotations } from './components/Annotations'
import { BearingLine } from './components/BearingLine'
import { DistanceRings } from './components/DistanceRings'
import { GridLines } from './components/GridLines'
import { ScaleBar } from './components/ScaleBar'
import { useLayoutSize } from './hooks/useLayoutSize'
import { useMapTexts } from './hooks/useMapTexts'
import { fitCamera, projectPosition } from './layout/camera'
import { DETAIL_ZOOM } from './layout/framing'
import { getDistanceRings, getGrid } from './layout/grid'
import { getCenteredBox, placeLabels } from './layout/labels'
import { getAccuracyRadius, listGridAnnotations } from './layout/scene'

const DEFAULT_SIZE = { width: 280, height: 120 }

// The pin stands above its position, and the scale and the caller's labels take the lower edge and the top right.
const PADDINGS = {
  pinOnly: { left: 0, right: 0, top: 40, bottom: 42 },
  ownBelow: { left: 28, right: 130, top: 39, bottom: 46 },
  ownAbove: { left: 28, right: 130, top: 12, bottom: 40 }
}
const FOOTER_HEIGHT = 36
const CORNER_LABEL_SIZE = { width: 110, height: 40 }
const PIN_CLEARANCE = { width: 28, height: 72 }
const MAX_OWN_DISTANCE_METERS = 5000

// Its tip is at the origin.
const PIN_PATH = 'M0 0C-4-7-12-14-12-22a12 12 0 1 1 24 0C12-14 4-7 0 0z'

function getPadding(position, ownPosition) {
  if (!ownPosition) return PADDINGS.pinOnly
  return ownPosition.lat > position.lat ? PADDINGS.ownAbove : PADDINGS.ownBelow
}

/** A still picture of one position. Unlike a live map, it sends the position to nobody. */
export const MapPreview = memo(function MapPreview({ position, memberId, isSos = false, ownPosition = null, style }) {
  const styles = useStyles(createStyles)
  const { colors } = useAppTheme()
  const { formatAxis } = useMapTexts()
  const [size, handleLayout] = useLayoutSize(DEFAULT_SIZE)

  const isOwnShown = ownPosition !== null && getDistanceMeters(ownPosition, position) <= MAX_OWN_DISTANCE_METERS
  const positions = isOwnShown ? [position, ownPosition] : [position]
  const padding = getPadding(...positions)
  const camera = fitCamera(positions, { ...size, padding, maxZoom: DETAIL_ZOOM })
  const viewport = { ...size, camera }
  const points = positions.map((shownPosition) => projectPosition(viewport, shownPosition))
  const [point, ownPoint] = points
  const grid = getGrid(viewport)
  const annotations = placeLabels(listGridAnnotations(grid, formatAxis), {
    area: { width: size.width, height: size.height - FOOTER_HEIGHT },
    obstacles: [
      { left: size.width - CORNER_LABEL_SIZE.width, top: 0, ...CORNER_LABEL_SIZE },
      ...points.map((center) => getCenteredBox(center, PIN_CLEARANCE))
    ]
  }).filter(Boolean)
  const color = getMarkerColor(colors, { kind: isSos ? 'sos' : 'member', memberId })

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.preview, style]}>
      <Svg {...size} style={styles.drawing}>
        <DistanceRings center={point} rings={getDistanceRings(viewport, position)} />
        <GridLines grid={grid} size={size} />
        <AccuracyCircle point={point} radius={getAccuracyRadius(position, camera.zoom)} color={color} />
        <Annotations annotations={annotations} />
        {ownPoint && (
          <>
            <BearingLine from={ownPoint} to={point} color={color} />
            <Circle
              cx={ownPoint.x}
              cy={ownPoint.y}
              r={7}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        )}
        <G transform={`translate(${point.x} ${point.y})`}>
          <Ellipse rx={6} ry={2.5} fill={colors.shadow} fillOpacity={0.25} />
          <Path d={PIN_PATH} fill={color} stroke={colors.surface} strokeWidth={1.5} />
          <Circle cy={-22} r={4.5} fill={colors.surface} />
        </G>
      </Svg>
      <ScaleBar camera={camera} maxLength={56} style={styles.scale} />
    </View>
  )
})

const createStyles = (theme) => ({
  preview: { height: DEFAULT_SIZE.height, overflow: 'hidden', backgroundColor: getGroundColors(theme).ground },
  drawing: { position: 'absolute' },
  scale: { position: 'absolute', right: 10, bottom: 10, alignItems: 'flex-end' }
})
