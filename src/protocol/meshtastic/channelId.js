import { sha256 } from '@noble/hashes/sha2'

import { encodeUtf8, toHex } from '../../tools/bytes'

const CHANNEL_ID_BYTE_LENGTH = 12

/** Identifies a channel by name and PSK without revealing the PSK, so that the store can hold it. */
export function getChannelId({ name, psk }) {
  const digest = sha256(encodeUtf8(`${toHex(psk)}:${name}`))
  return toHex(digest.subarray(0, CHANNEL_ID_BYTE_LENGTH))
}
