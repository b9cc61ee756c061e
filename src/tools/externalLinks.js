export const EMERGENCY_NUMBER = '112'

/** Formats a position for URLs and SMS. The decimal separator is a point in every language. */
export function formatDecimalDegrees({ lat, lon }) {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`
}

/** Returns a map link that opens on any phone, with or without Cordata. */
export function getMapLink(position) {
  return `https://maps.google.com/?q=${formatDecimalDegrees(position)}`
}

// encodeURIComponent keeps parentheses, which delimit the label of a geo: URL.
function encodeLabel(label) {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29')
}

/** Hands `position` to a navigation app. Rejects when no app handles it. */
export async function openNavigation({ config, links }, position, label) {
  const coordinates = formatDecimalDegrees(position)
  if (config.os === 'android') {
    return links.open(`geo:${coordinates}?q=${coordinates}(${encodeLabel(label)})`)
  }

  // iOS has no geo: handler. geo-navigation: opens the default navigation app from iOS 18.4.
  try {
    return await links.open(`geo-navigation:///directions?destination=${coordinates}`)
  } catch {
    return links.open(`https://maps.apple.com/?ll=${coordinates}&q=${encodeLabel(label)}`)
  }
}

/** Opens the dialler with `phoneNumber`; the user starts the call. Rejects when no app handles it. */
export function openDialer({ links }, phoneNumber) {
  return links.open(`tel:${phoneNumber}`)
}

/** Opens the SMS composer for the E.164 numbers in `phones`. Rejects when no app handles it. */
export function openSmsComposer({ config, links }, { phones, body }) {
  const recipients = phones.join(',')
  const bodyParameter = `body=${encodeURIComponent(body)}`
  if (config.os === 'android') return links.open(`sms:${recipients}?${bodyParameter}`)
  if (phones.length === 1) return links.open(`sms:${recipients}&${bodyParameter}`)
  return links.open(`sms:/open?addresses=${recipients}&${bodyParameter}`)
}
