import { create } from '@bufbuild/protobuf'
import { Channel } from '@meshtastic/protobufs'

import { encodeText } from '../protobuf'
import { getPresetName } from './modem'

export const CHANNEL_SLOT_COUNT = 8
export const ChannelRole = Channel.Channel_Role

// The well-known key that the one-byte PSK 1 stands for. A higher byte increments its last byte.
const PUBLIC_KEY_PREFIX = [0xd4, 0xf1, 0xbb, 0x3a, 0x20, 0x29, 0x07, 0x59, 0xf0, 0xbc, 0xff, 0xab, 0xcf, 0x4e, 0x69]

/** Builds slot `index` from `{ name, psk, positionPrecision, uplinkEnabled }`, or a disabled slot from null. */
export function buildChannel(index, description) {
  if (!description) return create(Channel.ChannelSchema, { index, settings: {} })
  const { positionPrecision = 0, ...settings } = description
  return create(Channel.ChannelSchema, {
    index,
    role: index === 0 ? ChannelRole.PRIMARY : ChannelRole.SECONDARY,
    settings: { ...settings, moduleSettings: { positionPrecision } }
  })
}

export const getPositionPrecision = (channel) => channel?.settings?.moduleSettings?.positionPrecision ?? 0

/** The inverse of `buildChannel`. */
export function describeChannel(channel) {
  if (channel.role === ChannelRole.DISABLED) return null
  const { name, psk, uplinkEnabled } = channel.settings
  return { name, psk, positionPrecision: getPositionPrecision(channel), uplinkEnabled }
}

export const getPrimaryChannel = ({ channels }) =>
  channels.find(({ role }) => role === ChannelRole.PRIMARY) ?? channels[0]

export const getChannelName = (settings, channel) => channel.settings.name || getPresetName(settings.config.lora)

function getKey(settings, channel) {
  const { psk } = channel.settings
  if (psk.length === 0 && channel.role === ChannelRole.SECONDARY) return getKey(settings, getPrimaryChannel(settings))
  if (psk.length === 1) return psk[0] === 0 ? [] : [...PUBLIC_KEY_PREFIX, psk[0]]
  return [...psk]
}

/**
 * Returns `{ name, hash, cipherId }` for each enabled slot and null for the others. Frames are not really encrypted:
 * a receiver can read one when it has a slot with the same `cipherId`, which stands for the hash and the key.
 */
export function listChannelCiphers(settings) {
  return settings.channels.map((channel) => {
    if (channel.role === ChannelRole.DISABLED) return null
    const name = getChannelName(settings, channel)
    const key = getKey(settings, channel)
    const hash = [...encodeText(name), ...key].reduce((result, byte) => result ^ byte, 0)
    return { name, hash, cipherId: `${hash}:${key}` }
  })
}
