import { clamp, getBounds, toLatitude, toMercatorY } from './camera'

// A cell is a Web Mercator tile, named by its quadkey: one digit per zoom level, so a prefix names an ancestor.
// At this level a cell is about 1.7 km wide in the Alps.
const CELL_LEVEL = 14

// A wider view shows too little detail to count as a visit.
const MIN_RECORDED_ZOOM = 12

function toQuadkey(column, row, level) {
  let quadkey = ''
  for (let bit = level - 1; bit >= 0; bit--) quadkey += ((column >> bit) & 1) + 2 * ((row >> bit) & 1)
  return quadkey
}

function listCells(viewport, level) {
  const cellCount = 2 ** level
  const { north, west, south, east } = getBounds(viewport)
  const toColumn = (lon) => Math.floor((lon / 360 + 0.5) * cellCount)
  const toRow = (lat) => Math.floor(toMercatorY(lat) * cellCount)

  const cells = []
  for (let row = toRow(north); row <= toRow(south); row++) {
    for (let column = toColumn(west); column <= toColumn(east); column++) {
      cells.push({
        quadkey: toQuadkey(column, row, level),
        north: toLatitude(row / cellCount),
        west: (column / cellCount - 0.5) * 360,
        south: toLatitude((row + 1) / cellCount),
        east: ((column + 1) / cellCount - 0.5) * 360
      })
    }
  }
  return cells
}

/** The quadkeys to record after `viewport` has been shown online. */
export function listViewedQuadkeys(viewport) {
  if (viewport.camera.zoom < MIN_RECORDED_ZOOM) return []
  return listCells(viewport, CELL_LEVEL).map((cell) => cell.quadkey)
}

/**
 * Splits the cells in view by whether any part of them is in `viewedQuadkeys`. Cells grow as the camera zooms out,
 * which bounds their count.
 */
export function getCellCoverage(viewport, viewedQuadkeys) {
  const level = clamp(Math.floor(viewport.camera.zoom) + 1, 1, CELL_LEVEL)
  const viewedPrefixes = new Set(viewedQuadkeys.map((quadkey) => quadkey.slice(0, level)))
  const cells = listCells(viewport, level)
  const unviewedCells = cells.filter((cell) => !viewedPrefixes.has(cell.quadkey))
  return { unviewedCells, hasViewedCell: unviewedCells.length < cells.length }
}
