import { getMetersPerDp, projectPosition } from './camera'
import { getDistanceRings, getGrid } from './grid'
import { doBoxesOverlap, estimateTextWidth, getCenteredBox, isPointInBox, listBoxesAround, placeLabels } from './labels'
import { getSymbolKind, listLabelTexts, SYMBOL_SIZES } from './symbols'

const LABEL_FONT_SIZE = 14
const LABEL_LINE_HEIGHT = 20
export const LABEL_PADDING = { x: 8, y: 2 }
const MAX_LABEL_WIDTH = 200
export const ANNOTATION_FONT_SIZE = 12

const ANNOTATION_HEIGHT = 16
const ANNOTATION_INSET = 5
const BADGE_INSET = 5

// Compass bearings at which a ring's distance can be written, in order of preference.
const RING_LABEL_BEARINGS = [45, 315, 135, 225, 0, 180, 90, 270]

// A smaller accuracy circle would be hidden by its symbol.
const MIN_ACCURACY_RADIUS = 14

function getLabelSize({ title, detail, isStacked }, fontScale) {
  const lines = isStacked ? [title, detail] : [[title, detail].filter(Boolean).join(' · ')]
  const textWidth = Math.max(...lines.map((line) => estimateTextWidth(line, LABEL_FONT_SIZE * fontScale)))
  return {
    width: Math.min(MAX_LABEL_WIDTH * fontScale, textWidth + 2 * LABEL_PADDING.x + 2),
    height: lines.length * LABEL_LINE_HEIGHT * fontScale + 2 * LABEL_PADDING.y + 2
  }
}

const getAnnotationSize = (text) => ({
  width: estimateTextWidth(text, ANNOTATION_FONT_SIZE) + 6,
  height: ANNOTATION_HEIGHT
})

function listRingAnnotations(ring, center, formatDistance) {
  const text = formatDistance(ring.meters)
  return RING_LABEL_BEARINGS.map((bearing) => {
    const radians = (bearing * Math.PI) / 180
    const point = { x: center.x + ring.radius * Math.sin(radians), y: center.y - ring.radius * Math.cos(radians) }
    return { id: `ring:${ring.meters}`, kind: 'ring', text, box: getCenteredBox(point, getAnnotationSize(text)) }
  })
}

/** Longitudes along the top edge and latitudes along the left edge, each beside its line. */
export function listGridAnnotations({ meridians, parallels, decimalCount }, formatAxis) {
  function createAnnotations(lines, axis, listOrigins) {
    return lines
      .filter((line) => line.isMajor)
      .map((line) => {
        const text = formatAxis(line.degrees, axis, decimalCount)
        const size = getAnnotationSize(text)
        return listOrigins(line).map((origin) => ({
          id: `${axis}:${text}`,
          kind: 'grid',
          text,
          box: { ...origin, ...size }
        }))
      })
  }
  return [
    ...createAnnotations(meridians, 'lon', ({ x }) => [{ left: x + 1, top: ANNOTATION_INSET }]),
    ...createAnnotations(parallels, 'lat', ({ y }) =>
      [y - ANNOTATION_HEIGHT - 1, y + 1].map((top) => ({ left: ANNOTATION_INSET, top }))
    )
  ]
}

/** Next to other people the own dot would be hidden, so it becomes a badge on the corner of their symbol. */
function uncoverOwnSymbol(own, symbols) {
  const coveringSymbol = symbols.find(({ box }) => isPointInBox(own.point, box))
  if (!coveringSymbol) return own
  const { left, top, width } = coveringSymbol.box
  const corner = { x: left + width - BADGE_INSET, y: top + BADGE_INSET }
  return { ...own, isBadge: true, box: getCenteredBox(corner, SYMBOL_SIZES.own) }
}

/** The radius in dp of the circle that shows the accuracy of `position`, or 0 when it is too small to see. */
export function getAccuracyRadius(position, zoom) {
  const radius = (position.accuracy ?? 0) / getMetersPerDp({ lat: position.lat, zoom })
  return radius < MIN_ACCURACY_RADIUS ? 0 : radius
}

/**
 * Everything that the grid map draws in `viewport`, in dp. `clusters` are in order of priority for labels.
 * No label or annotation overlaps a symbol, another text or one of `obstacles`; one that has no room is left out.
 */
export function layOutScene({ viewport, clusters, ownMarker, obstacles, fontScale, texts }) {
  const viewportBox = { left: 0, top: 0, width: viewport.width, height: viewport.height }

  function createSymbol(position, kind, properties) {
    const point = projectPosition(viewport, position)
    const accuracyRadius = kind === 'cluster' ? 0 : getAccuracyRadius(position, viewport.camera.zoom)
    return { ...properties, kind, point, accuracyRadius, box: getCenteredBox(point, SYMBOL_SIZES[kind]) }
  }

  const symbols = clusters
    .map((cluster) => createSymbol(cluster.position, getSymbolKind(cluster), { id: cluster.id, cluster }))
    .filter(({ box }) => doBoxesOverlap(box, viewportBox))
  const own = ownMarker && uncoverOwnSymbol(createSymbol(ownMarker.position, 'own', { id: 'own' }), symbols)

  // The own label is placed first, or a member's label could take its side of the dot and seem to name it.
  const allSymbols = own ? [own, ...symbols] : symbols
  const labelledSymbols = allSymbols.filter(
    ({ point }) => isPointInBox(point, viewportBox) && !obstacles.some((box) => isPointInBox(point, box))
  )

  const labelCandidates = labelledSymbols.map(({ id, box: symbolBox, cluster }) =>
    listLabelTexts(cluster ?? { markers: [ownMarker] }).flatMap((text) =>
      listBoxesAround(symbolBox, getLabelSize(text, fontScale)).map((box) => ({ id, ...text, box }))
    )
  )

  const grid = getGrid(viewport)
  const rings = own ? getDistanceRings(viewport, ownMarker.position) : []
  const placedTexts = placeLabels(
    [
      ...labelCandidates,
      ...listGridAnnotations(grid, texts.formatAxis),
      ...rings.map((ring) => listRingAnnotations(ring, own.point, texts.formatDistance))
    ],
    { area: viewport, obstacles: [...obstacles, ...allSymbols.map((symbol) => symbol.box)] }
  )

  return {
    grid,
    rings,
    own,
    symbols,
    labels: placedTexts.slice(0, labelCandidates.length).filter(Boolean),
    annotations: placedTexts.slice(labelCandidates.length).filter(Boolean)
  }
}
