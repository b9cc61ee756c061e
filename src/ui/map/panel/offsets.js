import { getBearingDegrees, getDistanceMeters } from '../../../tools/geometry'

/** The distance and bearing from the user to `position`, or null when either position is unknown. */
export function getOffset(ownPosition, position) {
  if (!ownPosition || !position) return null
  return {
    distanceMeters: getDistanceMeters(ownPosition, position),
    bearingDegrees: getBearingDegrees(ownPosition, position)
  }
}

/** Orders entries nearest first; those without an offset come last and keep their order. */
export const compareByDistance = (first, second) =>
  (first.offset?.distanceMeters ?? Number.MAX_VALUE) - (second.offset?.distanceMeters ?? Number.MAX_VALUE)
