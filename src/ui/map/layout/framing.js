import { getDistanceMeters } from '../../../tools/geometry'

import { createCamera, fitCamera } from './camera'

export const DETAIL_ZOOM = 15

const MAX_FITTED_ZOOM = 16.5
const ITALY_CAMERA = createCamera({ lat: 42.5, lon: 12.5 }, 5)

// A member who stayed at home, or a node from last week's stage, must not shrink the others to one cluster.
const NEARBY_DISTANCE_METERS = 25_000

// These keep symbols clear of the buttons on the right, the scale at the bottom and a note at the top.
const PADDING = { left: 52, right: 96, top: 50, bottom: 88 }
const LOW_MAP_PADDING = { ...PADDING, top: 32, bottom: 74 }
const MAX_LOW_MAP_HEIGHT = 300
const TOP_PADDING_UNDER_NOTE = 72

export function framePositions(positions, { width, height, hasNote = false, maxZoom = MAX_FITTED_ZOOM }) {
  if (positions.length === 0) return ITALY_CAMERA
  const padding = height > MAX_LOW_MAP_HEIGHT ? PADDING : LOW_MAP_PADDING
  const top = hasNote ? TOP_PADDING_UNDER_NOTE : padding.top
  return fitCamera(positions, { width, height, padding: { ...padding, top }, maxZoom })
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
