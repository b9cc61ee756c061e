import { getBounds, getMetersPerDp, getWorldSize, projectPosition, wrapLongitude } from './camera'

const MAX_MAJOR_SPACING_DP = 220
const MINOR_LINES_PER_MAJOR = 5
const RING_COUNT = 6

// Beyond this spacing a circle on the projection is no longer a line of equal distance.
const MAX_RING_SPACING_METERS = 20_000

/** The largest of 1, 2 and 5 times a power of ten that does not exceed `value`. */
export function floorToRoundNumber(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value))
  return ([5, 2].find((factor) => factor * magnitude <= value) ?? 1) * magnitude
}

function listLines(minDegrees, maxDegrees, minorStep) {
  const lines = []
  for (let index = Math.ceil(minDegrees / minorStep); index * minorStep <= maxDegrees; index++) {
    lines.push({ degrees: index * minorStep, isMajor: index % MINOR_LINES_PER_MAJOR === 0 })
  }
  return lines
}

/** The meridians and parallels in view, at round decimal degrees. `decimalCount` suits the major lines' labels. */
export function getGrid(viewport) {
  const { camera } = viewport
  const majorStep = floorToRoundNumber((MAX_MAJOR_SPACING_DP * 360) / getWorldSize(camera.zoom))
  const minorStep = majorStep / MINOR_LINES_PER_MAJOR
  const { north, west, south, east } = getBounds(viewport)

  return {
    decimalCount: Math.max(0, Math.ceil(-Math.log10(majorStep) - 1e-9)),
    meridians: listLines(west, east, minorStep).map(({ degrees, isMajor }) => ({
      degrees: wrapLongitude(degrees),
      isMajor,
      x: projectPosition(viewport, { lat: camera.lat, lon: degrees }).x
    })),
    parallels: listLines(south, north, minorStep).map((line) => ({
      ...line,
      y: projectPosition(viewport, { lat: line.degrees, lon: camera.lon }).y
    }))
  }
}

/** The longest round distance that fits in `maxLength` dp at the camera's latitude. */
export function getScale(camera, maxLength) {
  const metersPerDp = getMetersPerDp(camera)
  const meters = floorToRoundNumber(maxLength * metersPerDp)
  return { meters, length: meters / metersPerDp }
}

/** Evenly spaced rings `{ meters, radius }` around `center`, innermost first. */
export function getDistanceRings(viewport, center) {
  const maxSpacing = (viewport.width + viewport.height) / 6
  const spacing = getScale({ lat: center.lat, zoom: viewport.camera.zoom }, maxSpacing)
  if (spacing.meters > MAX_RING_SPACING_METERS) return []
  return Array.from({ length: RING_COUNT }, (_, index) => ({
    meters: spacing.meters * (index + 1),
    radius: spacing.length * (index + 1)
  }))
}
