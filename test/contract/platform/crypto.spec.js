import fc from 'fast-check'

import { createFakeCrypto } from '../../../dev/fakes/crypto'
import { crypto as nativeCrypto } from '../../../src/platform/crypto'
import { fromHex, toHex } from '../../../src/tools/bytes'

// The library implements Node's crypto API on OpenSSL.
jest.mock('react-native-quick-crypto', () => require('node:crypto'))

const fakeCrypto = createFakeCrypto({ seed: 1 })
const INPUT = { key: new Uint8Array(32), nonce: new Uint8Array(12) }

describe.each([
  ['adapter', nativeCrypto],
  ['fake', fakeCrypto]
])('the crypto %s', (_, crypto) => {
  const encrypt = (additionalData) => crypto.encrypt({ ...INPUT, plaintext: new Uint8Array(16), additionalData })

  it('matches test case 14 of the GCM specification', () => {
    expect(toHex(encrypt())).toBe('cea7403d4d606b6e074ec5d3baf39d18' + 'd0d1c8a799996bf0265b98b5d48ab919')
  })

  it('returns plain Uint8Arrays', () => {
    const results = [crypto.getRandomBytes(4), encrypt(), crypto.decrypt({ ...INPUT, ciphertext: encrypt() })]

    expect(results.map((result) => result.constructor.name)).toEqual(['Uint8Array', 'Uint8Array', 'Uint8Array'])
  })

  it('returns new random bytes of the requested length', () => {
    const bytes = crypto.getRandomBytes(32)

    expect(bytes).toHaveLength(32)
    expect(bytes).not.toEqual(crypto.getRandomBytes(32))
  })

  it('rejects a changed ciphertext', () => {
    const ciphertext = encrypt()
    ciphertext[0] ^= 1

    expect(() => crypto.decrypt({ ...INPUT, ciphertext })).toThrow()
  })

  it('rejects other additional data', () => {
    const ciphertext = encrypt(fromHex('01'))

    expect(() => crypto.decrypt({ ...INPUT, ciphertext, additionalData: fromHex('02') })).toThrow()
  })

  it('rejects a truncated tag', () => {
    const tag = crypto.encrypt({ ...INPUT, plaintext: new Uint8Array(0) })

    expect(() => crypto.decrypt({ ...INPUT, ciphertext: tag.subarray(0, 12) })).toThrow()
  })
})

it('the adapter decrypts what the fake encrypts', () => {
  const bytesOfLength = (length) => fc.uint8Array({ minLength: length, maxLength: length })
  const inputs = fc.record({ key: bytesOfLength(32), nonce: bytesOfLength(12), additionalData: fc.uint8Array() })

  fc.assert(
    fc.property(inputs, fc.uint8Array({ maxLength: 300 }), (input, plaintext) => {
      const ciphertext = fakeCrypto.encrypt({ ...input, plaintext })
      expect(nativeCrypto.decrypt({ ...input, ciphertext })).toEqual(plaintext)
    }),
    { seed: 1 }
  )
})
