import { Mesh } from '@meshtastic/protobufs'

import { decodeMessage, encodeMessage } from '../protobuf'

const FULL_PRECISION_BITS = 32
const UNITS_PER_DEGREE = 1e7
const METERS_PER_UNIT = 111_320 / UNITS_PER_DEGREE

/** Converts `{ lat, lon, altitude }` to the fields of a `Position`. */
export const toPositionFields = ({ lat, lon, altitude }) => ({
  latitudeI: Math.round(lat * UNITS_PER_DEGREE),
  longitudeI: Math.round(lon * UNITS_PER_DEGREE),
  altitude: altitude === null || altitude === undefined ? undefined : Math.round(altitude)
})

export const hasCoordinates = (position) => Boolean(position?.latitudeI || position?.longitudeI)

/** An equirectangular approximation, which is enough for the smart broadcast's threshold. */
export function getDisplacementMeters(first, second) {
  const longitudeScale = Math.cos(((first.latitudeI / UNITS_PER_DEGREE) * Math.PI) / 180)
  const eastUnits = (first.longitudeI - second.longitudeI) * longitudeScale
  return METERS_PER_UNIT * Math.hypot(first.latitudeI - second.latitudeI, eastUnits)
}

function centerInCell(coordinate, precisionBits) {
  const cellSize = 2 ** (FULL_PRECISION_BITS - precisionBits)
  return Math.floor(coordinate / cellSize) * cellSize + Math.floor(cellSize / 2)
}

/** Reduces an encoded `Position` to `precisionBits`; 0 leaves only the time (PositionPrecision.cpp). */
export function reducePositionPayload(payload, precisionBits) {
  const position = decodeMessage(Mesh.PositionSchema, payload)
  if (precisionBits === 0 || !hasCoordinates(position)) {
    return encodeMessage(Mesh.PositionSchema, { time: position?.time })
  }
  return encodeMessage(Mesh.PositionSchema, {
    ...position,
    precisionBits,
    latitudeI: centerInCell(position.latitudeI, precisionBits),
    longitudeI: centerInCell(position.longitudeI, precisionBits)
  })
}
