import { concatBytes } from '@noble/hashes/utils'

import { decodeUtf8, encodeUtf8, fromBase64url, toBase64url } from '../tools/bytes'
import { deriveMessageId } from './identifiers'
import { decodePayload, encodePayload, isMessagePayload } from './payload'

const NONCE_BYTE_LENGTH = 12

/** base64url of nonce ‖ AES-256-GCM(`text`) ‖ tag, bound to the string `additionalData`. */
export function encryptText(crypto, { key, text, additionalData }) {
  const nonce = crypto.getRandomBytes(NONCE_BYTE_LENGTH)
  const ciphertext = crypto.encrypt({
    key,
    nonce,
    plaintext: encodeUtf8(text),
    additionalData: encodeUtf8(additionalData)
  })
  return toBase64url(concatBytes(nonce, ciphertext))
}

/** Reverses `encryptText`. Throws when `ciphertext` is not authentic. */
export function decryptText(crypto, { key, ciphertext, additionalData }) {
  const bytes = fromBase64url(ciphertext)
  const plaintext = crypto.decrypt({
    key,
    nonce: bytes.slice(0, NONCE_BYTE_LENGTH),
    ciphertext: bytes.slice(NONCE_BYTE_LENGTH),
    additionalData: encodeUtf8(additionalData)
  })
  return decodeUtf8(plaintext)
}

export const encryptEnvelope = (crypto, { key, groupId, id, payload }) => ({
  id,
  ciphertext: encryptText(crypto, { key, text: encodePayload(payload), additionalData: `${groupId}:${id}` })
})

/** The payload of an envelope, or null when it does not decrypt, does not parse or belongs to another `id`. */
export function decryptEnvelope(crypto, { key, groupId, id, ciphertext }) {
  let text
  try {
    text = decryptText(crypto, { key, ciphertext, additionalData: `${groupId}:${id}` })
  } catch {
    return null
  }
  const payload = decodePayload(text)
  if (payload && isMessagePayload(payload) && deriveMessageId(groupId, payload) !== id) return null
  return payload
}
