import { fromBase64url, toBase64url } from '../tools/bytes'
import {
  createRadioChannelName,
  decodeRadioMessageId,
  deriveAccessToken,
  deriveGroupId,
  deriveMessageId,
  encodeRadioMessageId
} from './identifiers'
import vectors from './vectors.json'

const payload = JSON.parse(vectors.payload)

test('the access token matches its vector', () => {
  expect(toBase64url(deriveAccessToken(fromBase64url(vectors.key)))).toBe(vectors.accessToken)
})

test('the group id matches its vector', () => {
  expect(deriveGroupId(fromBase64url(vectors.accessToken))).toBe(vectors.groupId)
})

test('the radio message id matches its vector in both directions', () => {
  expect(encodeRadioMessageId('0a0b0c0d', 7)).toBe(vectors.radioMessageId)
  expect(decodeRadioMessageId(vectors.radioMessageId)).toEqual({ senderId: '0a0b0c0d', counter: 7 })
})

test('the message id matches its vector', () => {
  expect(deriveMessageId(vectors.groupId, payload)).toBe(vectors.messageId)
})

test("the id of a companion's text does not depend on its time", () => {
  expect(deriveMessageId(vectors.groupId, { ...payload, k: 'r', t: 5 })).toBe(vectors.companionMessageId)
})

test.each([
  ['Via Francigena 2027', 'ViaFranabab'],
  ['Città', 'Cittaabab'],
  ['🥾⛰️', 'Cordataabab']
])('the channel name of %s is %s', (groupName, expectedName) => {
  const crypto = { getRandomBytes: (length) => new Uint8Array(length).fill(0xab) }

  expect(createRadioChannelName(crypto, groupName)).toBe(expectedName)
})
