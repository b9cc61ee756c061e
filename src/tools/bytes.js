import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js'

export { fromBase64url, toBase64url } from '@exodus/bytes/base64.js'
export { fromHex, toHex } from '@exodus/bytes/hex.js'

// Both directions replace an invalid sequence with U+FFFD.
export const encodeUtf8 = (text) => utf8fromStringLoose(text)
export const decodeUtf8 = (bytes) => utf8toStringLoose(bytes)

export const getUtf8Length = (text) => encodeUtf8(text).length

/** The longest prefix of `text` that ends on a code point and has at most `maxByteLength` bytes. */
export function truncateUtf8(text, maxByteLength) {
  let prefix = ''
  for (const codePoint of text) {
    if (getUtf8Length(prefix + codePoint) > maxByteLength) break
    prefix += codePoint
  }
  return prefix
}

export const areBytesEqual = (left, right) =>
  left.length === right.length && left.every((byte, index) => byte === right[index])
