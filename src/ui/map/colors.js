import { getAvatarColor } from '../../styles'

/** Appends an alpha channel to a `#RRGGBB` colour. */
export const withOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')

export function getMarkerColor(colors, marker) {
  if (marker.kind === 'sos') return colors.sosText
  if (marker.kind === 'node') return colors.radio
  if (marker.kind === 'own') return colors.primary
  return getAvatarColor(colors, marker.memberId)
}

/** The ground of the grid map, and the tint that each distance ring adds to it. */
export const getGroundColors = ({ colors, dark }) =>
  dark
    ? { ground: colors.secondaryContainer, ringTint: withOpacity(colors.tertiary, 0.02) }
    : { ground: colors.primaryContainer, ringTint: withOpacity(colors.background, 0.2) }
