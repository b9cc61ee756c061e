// The EGM96 geoid (US National Geospatial-Intelligence Agency, public domain) in whole metres, every 2 degrees.
// Each row is a string of numbers; rows run from 90° S to 90° N, and columns from 180° W to 180° E.
import GEOID_ROWS from './geoidHeights.json'

const GRID_STEP_DEGREES = 2

function interpolate(getValue, index) {
  const fraction = index - Math.floor(index)
  return getValue(Math.floor(index)) * (1 - fraction) + getValue(Math.ceil(index)) * fraction
}

/** The height of mean sea level above the WGS 84 ellipsoid. */
export function getGeoidHeightMeters({ lat, lon }) {
  function getRowHeight(rowIndex) {
    const row = GEOID_ROWS[rowIndex].split(' ')
    return interpolate((columnIndex) => Number(row[columnIndex]), (lon + 180) / GRID_STEP_DEGREES)
  }
  return interpolate(getRowHeight, (lat + 90) / GRID_STEP_DEGREES)
}
