import { formatCoordinates } from '../sos'

/** Coordinates that wrap between the two axes, and never before a hemisphere letter. */
export const formatWrappableCoordinates = (position, t) => formatCoordinates(position, t).replaceAll('° ', '°\u00A0')
