import { getUtf8Length } from '../tools/bytes'
import { countCharacters } from '../tools/text'

export const MAX_DISPLAY_NAME_LENGTH = 24
export const MAX_GROUP_NAME_LENGTH = 40

// One character can hold any number of combining marks, so bytes have a limit of their own.
const MAX_NAME_BYTE_LENGTH = 1024

// Control characters, zero-width space, bidirectional controls and fillers. Emoji need U+200D, which stays.
// eslint-disable-next-line no-control-regex
const INVISIBLE_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]/g
const BLANK_NAME = /^(?:\s|\u200c|\u200d|\ufe0f)*$/

const normalizeName = (text) =>
  text.normalize('NFC').replace(/\s/g, ' ').replace(INVISIBLE_CHARACTERS, '').replace(/ +/g, ' ').trim()

function validateName(text, maxLength) {
  const value = normalizeName(text)
  if (BLANK_NAME.test(value)) return { value: '', error: 'empty' }
  const isTooLong = getUtf8Length(value) > MAX_NAME_BYTE_LENGTH || countCharacters(value) > maxLength
  return { value, error: isTooLong ? 'tooLong' : null }
}

export const validateDisplayName = (text) => validateName(text, MAX_DISPLAY_NAME_LENGTH)
export const validateGroupName = (text) => validateName(text, MAX_GROUP_NAME_LENGTH)

/** A name from another device, normalized, or null. A radio node's name can be longer than a display name. */
export function sanitizeReceivedName(text) {
  const { value, error } = validateName(text, MAX_GROUP_NAME_LENGTH)
  return error ? null : value
}
