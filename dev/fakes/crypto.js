import { chacha20 } from '@noble/ciphers/chacha'
import { gcm } from '@noble/ciphers/aes'
import { sha256 } from '@noble/hashes/sha2'

const RANDOM_BLOCK_LENGTH = 4096

/** A reproducible byte stream: the ChaCha20 key stream of the hashed `seed`. */
function createSeededByteSource(seed) {
  let key = sha256(String(seed))
  let bytes = new Uint8Array(0)
  return (length) => {
    if (bytes.length < length) {
      bytes = chacha20(key, new Uint8Array(12), new Uint8Array(Math.max(length, RANDOM_BLOCK_LENGTH)))
      key = sha256(key)
    }
    const result = bytes.slice(0, length)
    bytes = bytes.subarray(length)
    return result
  }
}

/** Real AES-256-GCM. Random bytes are reproducible with a `seed`, and come from the system without one. */
export function createFakeCrypto({ seed } = {}) {
  return {
    getRandomBytes:
      seed === undefined ? (length) => crypto.getRandomValues(new Uint8Array(length)) : createSeededByteSource(seed),
    encrypt: ({ key, nonce, plaintext, additionalData }) => gcm(key, nonce, additionalData).encrypt(plaintext),
    decrypt: ({ key, nonce, ciphertext, additionalData }) => gcm(key, nonce, additionalData).decrypt(ciphertext)
  }
}
