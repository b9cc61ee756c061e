import { hkdf } from '@noble/hashes/hkdf'
import { sha1 } from '@noble/hashes/legacy'
import { sha256 } from '@noble/hashes/sha2'
import { concatBytes } from '@noble/hashes/utils'

import { encodeUtf8, fromBase64url, fromHex, toBase64url, toHex } from '../tools/bytes'

export const KEY_BYTE_LENGTH = 32
export const MAX_CHANNEL_NAME_BYTE_LENGTH = 11

const MEMBER_ID_BYTE_LENGTH = 4
const CHANNEL_NAME_SUFFIX_BYTE_LENGTH = 2

function formatUuid(bytes, version) {
  const uuidBytes = bytes.slice(0, 16)
  uuidBytes[6] = (uuidBytes[6] & 0x0f) | (version << 4)
  uuidBytes[8] = (uuidBytes[8] & 0x3f) | 0x80
  return toHex(uuidBytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
}

export const createRandomUuid = (crypto) => formatUuid(crypto.getRandomBytes(16), 4)

export const createMemberId = (crypto) => toHex(crypto.getRandomBytes(MEMBER_ID_BYTE_LENGTH))

/** An unsigned 32-bit integer as 8 hex digits. A companion's memberId is its node number in this form. */
export const formatUint32 = (value) => value.toString(16).padStart(8, '0')

export const deriveAccessToken = (groupKey) =>
  hkdf(sha256, groupKey, new Uint8Array(0), 'cordata/v1/access', KEY_BYTE_LENGTH)

export const deriveGroupId = (accessToken) => formatUuid(sha256(accessToken), 8)

/** An ASCII name that companions can recognize: the start of `groupName` and a random suffix. */
export function createRadioChannelName(crypto, groupName) {
  const suffix = toHex(crypto.getRandomBytes(CHANNEL_NAME_SUFFIX_BYTE_LENGTH))
  const prefix = groupName.normalize('NFD').replace(/[^A-Za-z0-9]/g, '') || 'Cordata'
  return prefix.slice(0, MAX_CHANNEL_NAME_BYTE_LENGTH - suffix.length) + suffix
}

export const encodeRadioMessageId = (senderId, counter) => toBase64url(fromHex(senderId + formatUint32(counter)))

export function decodeRadioMessageId(radioMessageId) {
  const hex = toHex(fromBase64url(radioMessageId))
  return { senderId: hex.slice(0, 8), counter: parseInt(hex.slice(8), 16) }
}

/** UUIDv5 of a message payload. The time of a companion's text differs between receivers, so it is left out. */
export function deriveMessageId(groupId, payload) {
  const hex = toHex(fromBase64url(payload.i))
  const name = payload.k === 'r' ? hex : `${hex}:${payload.t}`
  return formatUuid(sha1(concatBytes(fromHex(groupId.replaceAll('-', '')), encodeUtf8(name))), 5)
}

/**
 * The Meshtastic packet id of a message's first text-port copy. Every member derives the same one,
 * so a companion's tracker discards the copy of a second forwarder. Packet id 0 is reserved.
 */
export const derivePacketId = (messageId) => parseInt(messageId.slice(0, 8), 16) || 1
