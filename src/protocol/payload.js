import { getUtf8Length } from '../tools/bytes'
import { SECOND_MS, toEpochSeconds } from '../tools/durations'
import { encodeRadioMessageId } from './identifiers'
import { isEnumName, isNumberBetween, isString, isStringMatching, isUint32, parseJsonObject } from './json'
import { MAX_FIX_AGE_MS } from './positions'

export const MAX_TEXT_LENGTH = 2000
export const MAX_RADIO_BYTE_LENGTH = 200

const PAYLOAD_VERSION = 1

/** Message kinds by the payload's `k`. 'r' is a companion's text. */
export const MESSAGE_KINDS = { t: 'text', q: 'quick', l: 'location', s: 'sos', c: 'sos_cancel', r: 'text' }

const FIELD_VALIDATORS = {
  b: isString,
  // The canonical base64url form of 8 bytes.
  i: isStringMatching(/^[\w-]{10}[AEIMQUYcgkosw048]$/),
  t: isUint32,
  q: isStringMatching(/^\w{1,32}$/),
  la: isNumberBetween(-90, 90),
  lo: isNumberBetween(-180, 180),
  f: isNumberBetween(0, 2 ** 32),
  al: isNumberBetween(-1e5, 1e5),
  ac: isNumberBetween(0, 1e8),
  x: isUint32,
  m: isStringMatching(/^[0-9a-f]{8}$/),
  n: isString,
  j: isUint32,
  nd: isUint32,
  rg: isEnumName,
  ps: isEnumName
}

const POSITION_FIELDS = ['la', 'lo', 'f', 'al', 'ac']

const FIELDS_BY_KIND = new Map([
  ['t', { required: ['b', 'i', 't'], optional: [] }],
  ['q', { required: ['b', 'i', 't'], optional: ['q'] }],
  ['l', { required: ['b', 'i', 't'], optional: POSITION_FIELDS }],
  ['s', { required: ['b', 'i', 't', 'x'], optional: POSITION_FIELDS }],
  ['c', { required: ['b', 'i', 't', 'x'], optional: [] }],
  ['r', { required: ['b', 'i', 't'], optional: ['n'] }],
  ['p', { required: ['t', 'm', 'n', 'j'], optional: ['nd', 'rg', 'ps'] }],
  ['d', { required: ['t', 'm'], optional: [] }],
  ['g', { required: ['t', 'm', 'la', 'lo'], optional: ['al', 'ac'] }]
])

/** A payload with `b` first, so that a companion reads it first. Undefined `fields` are not encoded. */
export const createPayload = ({ b, i, t, k, ...fields }) => ({ b, v: PAYLOAD_VERSION, i, t, k, ...fields })

export const isMessagePayload = (payload) => payload.k in MESSAGE_KINDS

export const encodePayload = (payload) => JSON.stringify(payload)

/** The known, valid fields of `object`, or null when its kind is unknown or a required field is invalid. */
export function validatePayloadFields(object) {
  const fields = FIELDS_BY_KIND.get(object.k)
  const isValid = (name) => FIELD_VALIDATORS[name](object[name])
  if (!fields?.required.every(isValid)) return null
  const names = [...fields.required, ...fields.optional.filter(isValid)]
  return createPayload({ k: object.k, ...Object.fromEntries(names.map((name) => [name, object[name]])) })
}

/** The payload that `text` encodes, or null. */
export function decodePayload(text) {
  const object = parseJsonObject(text)
  return object?.v === PAYLOAD_VERSION ? validatePayloadFields(object) : null
}

const getEncodedLength = (payload) => getUtf8Length(encodePayload(payload))

export const isTooLongForRadio = (payload) => getEncodedLength(payload) > MAX_RADIO_BYTE_LENGTH

/** `value` is the text to send; `error` is null, 'empty' or 'tooLong'. The limit counts code points. */
export function validateText(text) {
  const value = text.replace(/\r\n?/g, '\n').trim()
  if (value === '') return { value, error: 'empty' }
  return { value, error: [...value].length > MAX_TEXT_LENGTH ? 'tooLong' : null }
}

/** The size of the radio packet that would carry `text`. `i` and `t` have the same length in every payload. */
export const getRadioByteLength = (text) =>
  getEncodedLength(
    createPayload({ b: validateText(text).value, i: encodeRadioMessageId('00000000', 1), t: 1e9, k: 't' })
  )

const roundCoordinate = (degrees) => Number(degrees.toFixed(5))
const roundMeters = (meters) => (Number.isFinite(meters) ? Math.round(meters) : undefined)

export function getPositionFields(position, now) {
  if (!position) return {}
  const fixAgeMs = now - position.at
  return {
    la: roundCoordinate(position.lat),
    lo: roundCoordinate(position.lon),
    f: fixAgeMs > MAX_FIX_AGE_MS ? Math.ceil(fixAgeMs / SECOND_MS) : undefined,
    al: roundMeters(position.altitude),
    ac: roundMeters(position.accuracy)
  }
}

export function getPayloadPosition({ la, lo, al, ac, t, f = 0 }) {
  if (la === undefined || lo === undefined) return null
  return { lat: la, lon: lo, altitude: al ?? null, accuracy: ac ?? null, at: (t - f) * SECOND_MS }
}

/** The control payload that states `member`: its departure once it has left, else its profile. */
export function createMemberPayload(member) {
  const common = { t: toEpochSeconds(member.profileAt), m: member.memberId }
  if (member.hasLeft) return createPayload({ ...common, k: 'd' })
  return createPayload({
    ...common,
    k: 'p',
    n: member.displayName,
    j: toEpochSeconds(member.joinedAt),
    nd: member.nodeNumber ?? undefined,
    rg: member.region ?? undefined,
    ps: member.preset ?? undefined
  })
}

export const createPositionPayload = (memberId, position) =>
  createPayload({ t: toEpochSeconds(position.at), k: 'g', m: memberId, ...getPositionFields(position, position.at) })
