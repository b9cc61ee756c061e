const DECIMAL_COUNT = 5

function formatAxis(degrees, hemisphere, t) {
  const letter = t(`sos:hemisphere.${hemisphere}`)
  return `${Math.abs(degrees).toFixed(DECIMAL_COUNT)}° ${letter}`
}

/** Returns ['46.50390° N', '12.04617° E']. */
export function formatCoordinateLines({ lat, lon }, t) {
  return [formatAxis(lat, lat < 0 ? 's' : 'n', t), formatAxis(lon, lon < 0 ? 'w' : 'e', t)]
}

export function formatCoordinates(position, t) {
  return formatCoordinateLines(position, t).join(', ')
}
