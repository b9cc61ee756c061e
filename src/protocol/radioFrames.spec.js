import fc from 'fast-check'

import { fromHex, toHex } from '../tools/bytes'
import { toRanges } from './counterRanges'
import { encodeRadioMessageId, formatUint32 } from './identifiers'
import { createPayload, isTooLongForRadio } from './payload'
import { decodeFrame, encodeFrame, fitsInFrame } from './radioFrames'
import vectors from './vectors.json'

const senderId = vectors.frameSenderId
const uint32s = fc.integer({ min: 0, max: 2 ** 32 - 1 })
const ids = uint32s.map(formatUint32)
const ranges = fc.array(fc.oneof(fc.nat(40), uint32s), { maxLength: 12 }).map(toRanges)
const payloads = fc
  .record({
    b: fc.string({ unit: 'binary', maxLength: 140, size: 'max' }),
    id: ids,
    counter: uint32s,
    t: uint32s,
    x: uint32s
  })
  .map(({ id, counter, ...fields }) =>
    createPayload({ ...fields, i: encodeRadioMessageId(id, counter), k: 's', la: -46.54321, lo: 12.1 })
  )
  .filter((payload) => !isTooLongForRadio(payload))
const records = fc.oneof(
  fc.record({ type: fc.constant('holdings'), authorId: ids, ranges }),
  fc.record({ type: fc.constant('receipts'), authorId: ids, memberId: ids, ranges }),
  fc.record({ type: fc.constant('receiptRequest'), authorId: ids, memberId: ids, counter: uint32s }),
  fc.record({ type: fc.constant('message'), payload: payloads })
)

test.each(vectors.frames)('a $record.type record matches its vector in both directions', ({ record, hex }) => {
  expect(toHex(encodeFrame(senderId, [record]))).toBe(hex)
  expect(decodeFrame(fromHex(hex))).toEqual({ senderId, records: [record] })
})

test('any records that fit a frame survive a round trip', () => {
  fc.assert(
    fc.property(fc.array(records, { maxLength: 4 }).filter(fitsInFrame), (frameRecords) => {
      expect(decodeFrame(encodeFrame(senderId, frameRecords)).records).toEqual(frameRecords)
    }),
    { seed: 1 }
  )
})

test('any message that fits the text port fits a frame', () => {
  fc.assert(
    fc.property(payloads, (payload) => {
      expect(fitsInFrame([{ type: 'message', payload }])).toBe(true)
    }),
    { seed: 1 }
  )
})

test('a profile with the longest name fits a frame', () => {
  const { payload } = vectors.frames.find(({ record }) => record.type === 'profile').record

  expect(fitsInFrame([{ type: 'profile', payload: { ...payload, n: '👩‍👩‍👧‍👦'.repeat(24) } }])).toBe(true)
})

test.each(vectors.frames)('a $record.type record cut at any byte yields no record', ({ hex }) => {
  const bytes = fromHex(hex)
  for (let length = 0; length < bytes.length; length += 1) {
    expect(decodeFrame(bytes.slice(0, length))?.records ?? []).toEqual([])
  }
})

test('a record of a later version ends the frame and keeps the records before it', () => {
  const [{ record, hex }] = vectors.frames

  expect(decodeFrame(fromHex(`${hex}63ffff`)).records).toEqual([record])
})

test("another app's private-port packet is not a frame", () => {
  expect(decodeFrame(fromHex('0a0401020304'))).toBeNull()
})
