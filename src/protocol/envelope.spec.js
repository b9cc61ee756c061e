import fc from 'fast-check'

import { createFakeCrypto } from '../../dev/fakes/crypto'
import { fromBase64url, fromHex, toBase64url } from '../tools/bytes'
import { decryptEnvelope, encryptEnvelope } from './envelope'
import vectors from './vectors.json'

const crypto = { ...createFakeCrypto(), getRandomBytes: () => fromHex(vectors.nonce) }
const envelope = {
  key: fromBase64url(vectors.key),
  groupId: vectors.groupId,
  id: vectors.messageId,
  ciphertext: vectors.ciphertext
}
const payload = JSON.parse(vectors.payload)

test('encryption matches the vector', () => {
  expect(encryptEnvelope(crypto, { ...envelope, payload }).ciphertext).toBe(vectors.ciphertext)
})

test('decryption matches the vector', () => {
  expect(decryptEnvelope(crypto, envelope)).toEqual(payload)
})

test('an envelope moved to another id does not decrypt', () => {
  expect(decryptEnvelope(crypto, { ...envelope, id: vectors.companionMessageId })).toBeNull()
})

test('an envelope with any bit changed does not decrypt', () => {
  const bytes = fromBase64url(vectors.ciphertext)
  fc.assert(
    fc.property(fc.nat(bytes.length * 8 - 1), (bitIndex) => {
      const changed = bytes.map((byte, index) => (index === bitIndex >> 3 ? byte ^ (1 << (bitIndex % 8)) : byte))
      expect(decryptEnvelope(crypto, { ...envelope, ciphertext: toBase64url(changed) })).toBeNull()
    }),
    { seed: 1 }
  )
})
