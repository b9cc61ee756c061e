import { isSupportedCountry, parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/max'

const TRAIL_COUNTRY_CODE = 'IT'
const MOBILE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE']

// Address books wrap a copied number in bidirectional control characters.
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g
const INTERNATIONAL_PREFIX = /^([^\d+]*)00/

const ERRORS_BY_LENGTH_RESULT = {
  INVALID_COUNTRY: 'unknownCountry',
  TOO_SHORT: 'tooShort',
  TOO_LONG: 'tooLong'
}

/**
 * Converts a typed or pasted phone number to E.164. A number without a country prefix is read as
 * a number of `countryCode` (ISO 3166) or of Italy, in that order, preferring a mobile number.
 *
 * Returns `{ value, error }`, where `error` is null, 'empty', 'unknownCountry', 'tooShort',
 * 'tooLong' or 'invalid'.
 */
export function validatePhoneNumber(text, countryCode) {
  const normalizedText = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(INTERNATIONAL_PREFIX, '$1+')
    .trim()
  if (normalizedText === '') return { value: null, error: 'empty' }

  const countryCodes = [countryCode, TRAIL_COUNTRY_CODE].filter((code) => isSupportedCountry(code))
  const candidates = countryCodes
    .map((code) => parsePhoneNumberFromString(normalizedText, code))
    .filter((candidate) => candidate?.isValid())
  const phoneNumber = candidates.find((candidate) => MOBILE_TYPES.includes(candidate.getType())) ?? candidates[0]
  if (phoneNumber) return { value: phoneNumber.number, error: null }

  const lengthResult = validatePhoneNumberLength(normalizedText, countryCodes[0])
  return { value: null, error: ERRORS_BY_LENGTH_RESULT[lengthResult] ?? 'invalid' }
}

/** Groups the digits of an E.164 number for reading: '+39 333 123 4567'. */
export function formatPhoneNumber(e164Number) {
  return parsePhoneNumberFromString(e164Number).formatInternational()
}
