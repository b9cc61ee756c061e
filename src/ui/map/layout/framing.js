import { getDistanceMeters } from '../../../tools/geometry'

import { createCamera, fitCamera } from './camera'

export const DETAIL_ZOOM = 15

const MAX_FITTED_ZOOM = 16.5
const ITALY_CAMERA = createCamera({ lat: 42.5, lon: 12.5 }, 5)

// A member who stayed at home, or a node from last week's stage, must not shrink the others to one cluster.
const NEARBY_DISTANCE_METERS = 25_000

/** The camera that shows `positions`, clear of the controls on the right and with room for labels below. */
export function framePositions(positions, size, maxZoom = MAX_FITTED_ZOOM) {
  if (positions.length === 0) return ITALY_CAMERA
  const verticalScale = Math.min(1, size.height / 360)
  const padding = { left: 52, right: 96, top: 56 * verticalScale, bottom: 92 * verticalScale }
  return fitCamera(positions, { ...size, padding, maxZoom })
}

export const listPositions = (markers, ownPosition) =>
  [ownPosition, ...markers.map((marker) => marker.position)].filter(Boolean)

/** What the map shows until the user moves it: the selected marker, or else the user's surroundings and any SOS. */
export function listInitialPositions({ markers, ownPosition, selectedId }) {
  const center = ownPosition ?? markers[0]?.position
  const isNearby = (position, origin) => getDistanceMeters(origin, position) <= NEARBY_DISTANCE_METERS

  const selectedMarker = markers.find((marker) => marker.id === selectedId)
  if (selectedMarker) {
    const isOwnNearby = ownPosition && isNearby(ownPosition, selectedMarker.position)
    return listPositions([selectedMarker], isOwnNearby ? ownPosition : null)
  }

  const nearbyMarkers = markers.filter((marker) => marker.kind === 'sos' || isNearby(marker.position, center))
  return listPositions(nearbyMarkers.length > 0 ? nearbyMarkers : markers, ownPosition)
}
