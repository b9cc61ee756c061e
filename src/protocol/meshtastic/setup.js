import { splitGraphemes } from 'unicode-segmenter/grapheme'

import { getUtf8Length, truncateUtf8 } from '../../tools/bytes'
import { getInitials } from '../../tools/text'
import { DEFAULT_PRESET, isUniversalPreset } from './presets'

export const DEFAULT_HOP_LIMIT = 3

export const SETUP_STEPS = ['owner', 'channels', 'radio', 'restart', 'verification']

/** A position goes out every `intervalSeconds`, or after `minIntervalSeconds` once the tracker has moved far enough. */
export const POSITION_SCHEDULES = {
  walking: { intervalSeconds: 900, minIntervalSeconds: 300, minDistanceMeters: 250, gpsIntervalSeconds: 120 },
  cycling: { intervalSeconds: 300, minIntervalSeconds: 180, minDistanceMeters: 750, gpsIntervalSeconds: 60 }
}

// Firmware 2.8 cuts the long name to 24 bytes; a longer short name makes the whole message unparseable.
const MAX_LONG_NAME_BYTE_LENGTH = 24
const MAX_SHORT_NAME_BYTE_LENGTH = 4

function truncateName(name, maxByteLength) {
  let prefix = ''
  for (const character of splitGraphemes(name)) {
    if (getUtf8Length(prefix + character) > maxByteLength) break
    prefix += character
  }
  // A composed emoji can exceed the limit on its own.
  return (prefix || truncateUtf8(name, maxByteLength)).trim()
}

/** The owner names for `displayName`, which must not be blank. */
export function getOwnerNames(displayName) {
  const name = displayName.trim()
  // The short name is the initials of several words, or the start of a single one.
  const shortName = /\s/.test(name) ? getInitials(name, MAX_SHORT_NAME_BYTE_LENGTH) : name.toUpperCase()
  return {
    longName: truncateName(name, MAX_LONG_NAME_BYTE_LENGTH),
    shortName: truncateName(shortName, MAX_SHORT_NAME_BYTE_LENGTH)
  }
}

/** The preset named by the newest invite that applies to `region`; `groups` are ordered newest first. */
export function getSetupPreset(groups, region) {
  const group = groups.find(({ preset, region: groupRegion }) => groupRegion === region && isUniversalPreset(preset))
  return group?.preset ?? DEFAULT_PRESET
}
