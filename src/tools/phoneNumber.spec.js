import { formatPhoneNumber, validatePhoneNumber } from './phoneNumber'

describe('validatePhoneNumber', () => {
  it.each([
    ['a national number', '333 123 4567', 'IT', '+393331234567'],
    ['dots and a slash', '333/123.45.67', 'IT', '+393331234567'],
    ['a landline with its leading zero', '0436 867938', 'IT', '+390436867938'],
    ['a country code without the plus', '39 333 1234567', 'IT', '+393331234567'],
    ['00 on a phone whose country dials 011', '0039 333 1234567', 'US', '+393331234567'],
    ['00 in parentheses', '(0039) 333 1234567', 'US', '+393331234567'],
    ['a trunk prefix', '0171 1234567', 'DE', '+491711234567'],
    ['an Italian number on a foreign phone', '333 123 4567', 'GB', '+393331234567'],
    ['a phone without a country', '333 123 4567', undefined, '+393331234567'],
    ['a copy from an address book', '\u202A+39\u00A0333\u2011123\u20114567\u202C', 'IT', '+393331234567'],
    ['a number inside a sentence', 'Mamma: +39 333 1234567.\n', 'IT', '+393331234567'],
    ['a tel: link', 'tel:+393331234567', 'IT', '+393331234567']
  ])('accepts %s', (_, text, countryCode, expected) => {
    expect(validatePhoneNumber(text, countryCode)).toEqual({ value: expected, error: null })
  })

  it.each([
    ['  ', 'empty'],
    ['112', 'tooShort'],
    ['333 123 4567 333 765 4321', 'tooLong'],
    ['+999 123 4567', 'unknownCountry'],
    ['Mamma', 'invalid'],
    ['+39 933 123 4567', 'invalid']
  ])('rejects "%s" as %s', (text, expectedError) => {
    expect(validatePhoneNumber(text, 'IT')).toEqual({ value: null, error: expectedError })
  })
})

it('formats a number with its country code', () => {
  expect(formatPhoneNumber('+393331234567')).toBe('+39 333 123 4567')
})
