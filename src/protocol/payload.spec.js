import fc from 'fast-check'

import { createI18n, LANGUAGES } from '../i18n'
import { getUtf8Length } from '../tools/bytes'
import { MINUTE_MS } from '../tools/durations'
import {
  createPayload,
  decodePayload,
  encodePayload,
  getPayloadPosition,
  getPositionFields,
  isTooLongForRadio,
  MAX_TEXT_LENGTH,
  validateText
} from './payload'
import vectors from './vectors.json'

const payload = JSON.parse(vectors.payload)
const decodeChanged = (changes) => decodePayload(JSON.stringify({ ...payload, ...changes }))

test('the encoding matches the vector, with the body first', () => {
  expect(encodePayload(createPayload({ k: 't', t: payload.t, i: payload.i, b: 'Ciao' }))).toBe(vectors.payload)
})

test('any body survives a round trip', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (b) => {
      expect(decodePayload(encodePayload({ ...payload, b })).b).toBe(b)
    }),
    { seed: 1 }
  )
})

test('unknown keys are ignored', () => {
  expect(decodeChanged({ future: [1] })).toEqual(payload)
})

test.each([{ v: 2 }, { k: 'z' }, { i: 'short' }, { t: -1 }, { b: 5 }, { k: 's' }])('%j is not a payload', (changes) => {
  expect(decodeChanged(changes)).toBeNull()
})

test('an SOS with an invalid coordinate is still an SOS, without a position', () => {
  const alert = decodeChanged({ k: 's', x: 7, la: 91, lo: 12 })

  expect([alert.k, getPayloadPosition(alert)]).toEqual(['s', null])
})

test('the age of a fix is sent only when it is over 2 minutes', () => {
  const position = { lat: 46.543214, lon: 12.123456, altitude: null, accuracy: 7.6, at: 0 }

  expect(getPositionFields(position, 2 * MINUTE_MS)).toEqual({ la: 46.54321, lo: 12.12346, ac: 8 })
  expect(getPositionFields(position, 3 * MINUTE_MS).f).toBe(180)
})

test('the text limit counts an emoji as one character', () => {
  expect(validateText('🥾'.repeat(MAX_TEXT_LENGTH)).error).toBeNull()
  expect(validateText('a'.repeat(MAX_TEXT_LENGTH + 1)).error).toBe('tooLong')
})

describe.each(LANGUAGES)('preset bodies in $name', ({ code }) => {
  const { quick, ...others } = createI18n(code).getResourceBundle(code, 'messages')
  const bodies = Object.values({ ...quick, ...others })

  test('have at most 64 bytes', () => {
    expect(Math.max(...bodies.map(getUtf8Length))).toBeLessThanOrEqual(64)
  })

  test('fit a radio packet beside the largest position and session fields', () => {
    const position = { lat: -89.12345, lon: -179.12345, altitude: -99999, accuracy: 99999999, at: 0 }
    const fields = { ...payload, k: 's', x: 2 ** 32 - 1, ...getPositionFields(position, payload.t * 1000) }

    expect(bodies.filter((b) => isTooLongForRadio({ ...fields, b }))).toEqual([])
  })
})
