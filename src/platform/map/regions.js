export const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon })

export const toRegion = ({ north, west, south, east }) => ({
  latitude: (north + south) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west
})

export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // A region across the antimeridian has a negative longitudeDelta.
  const lonSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta
  return {
    north: latitude + latitudeDelta / 2,
    west: longitude - lonSpan / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + lonSpan / 2
  }
}

export const toCorners = ({ north, west, south, east }) => [
  { latitude: north, longitude: west },
  { latitude: north, longitude: east },
  { latitude: south, longitude: east },
  { latitude: south, longitude: west }
]
