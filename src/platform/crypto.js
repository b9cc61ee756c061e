import { concatBytes } from '@noble/hashes/utils'
import { createCipheriv, createDecipheriv, randomBytes } from 'react-native-quick-crypto'

const ALGORITHM = 'aes-256-gcm'
const TAG_LENGTH = 16

// The library returns Buffers, whose `slice` and `toString` differ from Uint8Array's, so every result is copied.
export const crypto = {
  getRandomBytes: (length) => new Uint8Array(randomBytes(length)),

  encrypt({ key, nonce, plaintext, additionalData }) {
    const cipher = createCipheriv(ALGORITHM, key, nonce)
    if (additionalData) cipher.setAAD(additionalData)
    return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag())
  },

  decrypt({ key, nonce, ciphertext, additionalData }) {
    // OpenSSL would verify a truncated tag.
    if (ciphertext.length < TAG_LENGTH) {
      throw new Error(`ciphertext must have at least ${TAG_LENGTH} bytes, got ${ciphertext.length}`)
    }
    const decipher = createDecipheriv(ALGORITHM, key, nonce)
    if (additionalData) decipher.setAAD(additionalData)
    decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH))
    return concatBytes(decipher.update(ciphertext.subarray(0, -TAG_LENGTH)), decipher.final())
  }
}
