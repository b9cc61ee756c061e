const EARTH_RADIUS_METERS = 6_371_008.8
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw']

const toRadians = (degrees) => (degrees * Math.PI) / 180

/** Haversine distance between two `{ lat, lon }` positions. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lon - from.lon) / 2) ** 2
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** Initial great-circle bearing, clockwise from true north, from 0 up to 360. */
export function getBearingDegrees(from, to) {
  const fromLat = toRadians(from.lat)
  const toLat = toRadians(to.lat)
  const lonDelta = toRadians(to.lon - from.lon)
  const east = Math.sin(lonDelta) * Math.cos(toLat)
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta)
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360
}

export const getCompassPoint = (bearingDegrees) => COMPASS_POINTS[Math.round(bearingDegrees / 45) % 8]
