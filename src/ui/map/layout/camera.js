// A camera is `{ lat, lon, zoom }` on the Web Mercator projection, with Google's zoom levels: at zoom 0 the
// world is 256 dp wide. A viewport is `{ camera, width, height }`. A point is `{ x, y }` in dp from its top left.

export const MIN_ZOOM = 3
export const MAX_ZOOM = 19

const WORLD_SIZE_AT_ZOOM_0 = 256
const EQUATOR_METERS = 40_075_017
const MAX_LATITUDE = 85
const RADIANS_PER_DEGREE = Math.PI / 180

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value))
export const wrapLongitude = (lon) => lon - 360 * Math.round(lon / 360)
export const getWorldSize = (zoom) => WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom

/** Fraction of the world's height between its northern edge and `lat`. */
export function toMercatorY(lat) {
  const radians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)
}

export const toLatitude = (mercatorY) => Math.atan(Math.sinh((0.5 - mercatorY) * 2 * Math.PI)) / RADIANS_PER_DEGREE

export function projectPosition({ camera, width, height }, { lat, lon }) {
  const worldSize = getWorldSize(camera.zoom)
  return {
    x: width / 2 + (wrapLongitude(lon - camera.lon) / 360) * worldSize,
    y: height / 2 + (toMercatorY(lat) - toMercatorY(camera.lat)) * worldSize
  }
}

/** The longitude is not wrapped, so it grows from left to right across the antimeridian too. */
export function unprojectPoint({ camera, width, height }, { x, y }) {
  const worldSize = getWorldSize(camera.zoom)
  return {
    lat: toLatitude(toMercatorY(camera.lat) + (y - height / 2) / worldSize),
    lon: camera.lon + ((x - width / 2) / worldSize) * 360
  }
}

export const getMetersPerDp = ({ lat, zoom }) =>
  (EQUATOR_METERS * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom)

export const createCamera = ({ lat, lon }, zoom) => ({
  lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE),
  lon: wrapLongitude(lon),
  zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM)
})

/** Moves the map's content by `offset`, as a drag does. */
export const panCamera = (camera, offset) =>
  createCamera(unprojectPoint({ camera, width: 0, height: 0 }, { x: -offset.x, y: -offset.y }), camera.zoom)

/** Changes the zoom by `zoomDelta` and keeps the position under `focalPoint` there. */
export function zoomCamera(viewport, zoomDelta, focalPoint) {
  const centeredCamera = createCamera(unprojectPoint(viewport, focalPoint), viewport.camera.zoom + zoomDelta)
  return panCamera(centeredCamera, { x: focalPoint.x - viewport.width / 2, y: focalPoint.y - viewport.height / 2 })
}

/** The closest camera, up to `maxZoom`, that shows all of `positions` (at least one) inside `padding`. */
export function fitCamera(positions, { width, height, padding, maxZoom }) {
  const worldViewport = { camera: { ...positions[0], zoom: 0 }, width: 0, height: 0 }
  const points = positions.map((position) => projectPosition(worldViewport, position))
  const xValues = points.map(({ x }) => x)
  const yValues = points.map(({ y }) => y)
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)]
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)]

  const scale = Math.min(
    Math.max(1, width - padding.left - padding.right) / (right - left),
    Math.max(1, height - padding.top - padding.bottom) / (bottom - top)
  )
  const center = unprojectPoint(worldViewport, { x: (left + right) / 2, y: (top + bottom) / 2 })
  return panCamera(createCamera(center, Math.min(maxZoom, Math.log2(scale))), {
    x: (padding.left - padding.right) / 2,
    y: (padding.top - padding.bottom) / 2
  })
}

export function interpolateCamera(from, to, progress) {
  return createCamera(
    {
      lat: from.lat + (to.lat - from.lat) * progress,
      lon: from.lon + wrapLongitude(to.lon - from.lon) * progress
    },
    from.zoom + (to.zoom - from.zoom) * progress
  )
}

export function getBounds(viewport) {
  const northWest = unprojectPoint(viewport, { x: 0, y: 0 })
  const southEast = unprojectPoint(viewport, { x: viewport.width, y: viewport.height })
  return { north: northWest.lat, west: northWest.lon, south: southEast.lat, east: southEast.lon }
}

/** The camera of a viewport that is `width` dp wide and shows `bounds`. */
export function getCameraForBounds({ north, west, south, east }, width) {
  return createCamera(
    { lat: toLatitude((toMercatorY(north) + toMercatorY(south)) / 2), lon: (west + east) / 2 },
    Math.log2((width * 360) / (east - west) / WORLD_SIZE_AT_ZOOM_0)
  )
}
