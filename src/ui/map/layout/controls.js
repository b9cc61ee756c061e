const MAP_BUTTON_SIZE = 48
const LEGEND_SIZE = { width: 124, height: 36 }

const NOTE_HEIGHT = 32
const MARGIN = 12
const GAP = 8

// Google's logo, in the lower left corner of the terrain map, must stay visible.
const ATTRIBUTION_HEIGHT = 26

/**
 * Boxes for the map's controls, each null when absent. Framing buttons are at the lower right with the zoom buttons
 * above them. A map too low for both leaves zooming to pinch, double tap and the screen reader actions.
 */
export function layOutControls({ width, height }, { framingButtonCount, isInteractive, layer }) {
  const left = width - MARGIN - MAP_BUTTON_SIZE
  const createColumn = (top, count) => ({ left, top, width: MAP_BUTTON_SIZE, height: count * MAP_BUTTON_SIZE })
  const legendTop = height - MARGIN - LEGEND_SIZE.height - (layer.isTerrain ? ATTRIBUTION_HEIGHT : 0)
  const framing = createColumn(height - MARGIN - framingButtonCount * MAP_BUTTON_SIZE, framingButtonCount)
  const zoom = createColumn(framing.top - GAP - 2 * MAP_BUTTON_SIZE, 2)
  const hasRoomForZoom = zoom.top >= MARGIN + (layer.hasTerrain ? MAP_BUTTON_SIZE + GAP : 0)

  return {
    legend: { left: MARGIN, top: legendTop, ...LEGEND_SIZE },
    note: layer.noteReason ? { left: MARGIN, top: MARGIN, width: left - GAP - MARGIN, height: NOTE_HEIGHT } : null,
    layer: layer.hasTerrain ? createColumn(MARGIN, 1) : null,
    framing: isInteractive && framingButtonCount > 0 ? framing : null,
    zoom: isInteractive && hasRoomForZoom ? zoom : null
  }
}
