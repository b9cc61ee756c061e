// The private-port codec. docs/protocol.md gives the byte layouts and test vectors.
import { BinaryReader, BinaryWriter } from '@bufbuild/protobuf/wire'
import { concatBytes } from '@noble/hashes/utils'

import { decodeUtf8, encodeUtf8, truncateUtf8 } from '../tools/bytes'
import { MAX_RANGE_COUNT } from './counterRanges'
import { decodeRadioMessageId, encodeRadioMessageId, formatUint32 } from './identifiers'
import { parseJsonObject } from './json'
import { isMessagePayload, validatePayloadFields } from './payload'

/** The firmware's limit for a private-port payload. */
export const MAX_FRAME_BYTE_LENGTH = 231

const FRAME_FORMAT = 0xc1
const HEADER_BYTE_LENGTH = 5
const MAX_NAME_BYTE_LENGTH = 160

const writeId = (writer, memberId) => writer.fixed32(parseInt(memberId, 16))
const readId = (reader) => formatUint32(reader.fixed32())
const writeText = (writer, text = '') => writer.bytes(encodeUtf8(text))
const readText = (reader) => decodeUtf8(reader.bytes())

function writeRanges(writer, ranges) {
  writer.uint32(ranges.length)
  ranges.forEach(([low, high]) => writer.uint32(high).uint32(high - low))
}

function readRanges(reader) {
  const rangeCount = reader.uint32()
  if (rangeCount > MAX_RANGE_COUNT) throw new RangeError(`rangeCount ${rangeCount} exceeds ${MAX_RANGE_COUNT}`)
  return Array.from({ length: rangeCount }, () => {
    const high = reader.uint32()
    const low = high - reader.uint32()
    if (low < 0) throw new RangeError(`The range that ends at ${high} starts at ${low}`)
    return [low, high]
  })
}

function requirePayload(fields) {
  const payload = validatePayloadFields(fields)
  if (!payload) throw new TypeError(`Invalid payload of kind ${fields.k}`)
  return payload
}

function writeMessage(writer, { b, v, i, t, k, ...otherFields }) {
  const { senderId, counter } = decodeRadioMessageId(i)
  writeId(writer, senderId).uint32(counter).fixed32(t).uint32(k.charCodeAt(0))
  writeText(writer, b)
  const otherJson = JSON.stringify(otherFields)
  writeText(writer, otherJson === '{}' ? '' : otherJson)
}

function readMessage(reader) {
  const i = encodeRadioMessageId(readId(reader), reader.uint32())
  const fields = { i, t: reader.fixed32(), k: String.fromCharCode(reader.uint32()), b: readText(reader) }
  const payload = requirePayload({ ...parseJsonObject(readText(reader)), ...fields })
  if (!isMessagePayload(payload)) throw new TypeError(`Kind ${payload.k} is not a message`)
  return payload
}

function writeProfile(writer, { m, t, j, nd = 0, n, rg, ps }) {
  writeId(writer, m).fixed32(t).fixed32(j).fixed32(nd)
  for (const text of [truncateUtf8(n, MAX_NAME_BYTE_LENGTH), rg, ps]) writeText(writer, text)
}

const readProfile = (reader) =>
  requirePayload({
    k: 'p',
    m: readId(reader),
    t: reader.fixed32(),
    j: reader.fixed32(),
    nd: reader.fixed32() || undefined,
    n: readText(reader),
    rg: readText(reader),
    ps: readText(reader)
  })

const ID = { write: writeId, read: readId }
const COUNTER = { write: (writer, counter) => writer.uint32(counter), read: (reader) => reader.uint32() }
const RANGES = { write: writeRanges, read: readRanges }
const MESSAGE = { write: writeMessage, read: readMessage }
const PROFILE = { write: writeProfile, read: readProfile }
const DEPARTURE = {
  write: (writer, { m, t }) => writeId(writer, m).fixed32(t),
  read: (reader) => requirePayload({ k: 'd', m: readId(reader), t: reader.fixed32() })
}

/** Each record is its code followed by its fields, in this order. */
const RECORD_FORMATS = [
  // The frame's sender has exactly these recent messages of the author.
  { code: 1, type: 'holdings', fields: { authorId: ID, ranges: RANGES } },
  // The sender has proof that the member has at least these messages of the author.
  { code: 2, type: 'receipts', fields: { authorId: ID, memberId: ID, ranges: RANGES } },
  // The sender has the author's message `counter`, and no proof that the member has it.
  { code: 3, type: 'receiptRequest', fields: { authorId: ID, memberId: ID, counter: COUNTER } },
  // Asks the member for its holdings of every author.
  { code: 4, type: 'summaryRequest', fields: { memberId: ID } },
  { code: 5, type: 'message', fields: { payload: MESSAGE } },
  { code: 6, type: 'profile', fields: { payload: PROFILE } },
  { code: 7, type: 'departure', fields: { payload: DEPARTURE } },
  { code: 8, type: 'profileRequest', fields: { memberId: ID } }
]

function encodeRecord(record) {
  const { code, fields } = RECORD_FORMATS.find(({ type }) => type === record.type)
  const writer = new BinaryWriter().uint32(code)
  Object.entries(fields).forEach(([name, codec]) => codec.write(writer, record[name]))
  return writer.finish()
}

export const encodeFrame = (senderId, records) =>
  concatBytes(Uint8Array.of(FRAME_FORMAT), writeId(new BinaryWriter(), senderId).finish(), ...records.map(encodeRecord))

export const fitsInFrame = (records) =>
  records.reduce((length, record) => length + encodeRecord(record).length, HEADER_BYTE_LENGTH) <= MAX_FRAME_BYTE_LENGTH

function readRecords(reader) {
  const records = []
  while (reader.pos < reader.len) {
    const recordCode = reader.uint32()
    const format = RECORD_FORMATS.find(({ code }) => code === recordCode)
    // A later version's record has an unknown length, so it ends the frame.
    if (!format) break
    const fields = Object.entries(format.fields).map(([name, codec]) => [name, codec.read(reader)])
    records.push({ type: format.type, ...Object.fromEntries(fields) })
  }
  return records
}

/** `{ senderId, records }`, or null for another app's frame or a malformed one. */
export function decodeFrame(bytes) {
  if (bytes[0] !== FRAME_FORMAT || bytes.length > MAX_FRAME_BYTE_LENGTH) return null
  const reader = new BinaryReader(bytes.slice(1))
  try {
    return { senderId: readId(reader), records: readRecords(reader) }
  } catch {
    return null
  }
}
