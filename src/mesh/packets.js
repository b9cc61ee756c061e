import { Portnums } from '@meshtastic/protobufs'

import { SECOND_MS } from '../tools/durations'
import { isEnabledSlot } from './channels'
import { BROADCAST_ADDRESS, PORT_NUMBERS, UNITS_PER_DEGREE } from './frames'

const PORT_NAMES = {
  [PORT_NUMBERS.text]: 'text',
  [PORT_NUMBERS.private]: 'private',
  [Portnums.PortNum.POSITION_APP]: 'position'
}

// A tracker without a clock reports 0 or its uptime.
const MIN_EPOCH_SECONDS = Date.UTC(2020, 0) / SECOND_MS
const EXACT_PRECISION_BITS = 32
const METERS_PER_DEGREE = 111_320

/** A tracker's timestamp in epoch milliseconds, never after `now`; null when its clock was not set. */
export const toTime = (seconds, now) => (seconds >= MIN_EPOCH_SECONDS ? Math.min(seconds * SECOND_MS, now) : null)

/** Null when the Position message holds no valid fix, or when neither it nor `fallbackTime` says how old it is. */
export function toPosition(message, { now, fallbackTime }) {
  const lat = (message?.latitudeI ?? 0) / UNITS_PER_DEGREE
  const lon = (message?.longitudeI ?? 0) / UNITS_PER_DEGREE
  if ((lat === 0 && lon === 0) || Math.abs(lat) > 90 || Math.abs(lon) > 180) return null

  const at = toTime(message.timestamp, now) ?? toTime(message.time, now) ?? fallbackTime
  if (at === null) return null

  const precisionBits = Math.min(message.precisionBits || EXACT_PRECISION_BITS, EXACT_PRECISION_BITS)
  // Reduced coordinates are the centre of a cell, so the error is up to half of its height.
  const halfCellMeters = (2 ** (31 - precisionBits) / UNITS_PER_DEGREE) * METERS_PER_DEGREE
  const accuracy = precisionBits === EXACT_PRECISION_BITS ? null : Math.ceil(halfCellMeters)
  return { lat, lon, altitude: message.altitude ?? null, accuracy, at, precisionBits }
}

function getHopCount(packet, data) {
  // A `hop_start` of 0 is also what firmware before 2.3 sends; `bitfield` proves a newer sender.
  const hasHopStart = packet.hopStart > 0 || data?.bitfield !== undefined
  return hasHopStart && packet.hopStart >= packet.hopLimit ? packet.hopStart - packet.hopLimit : null
}

/** The event for another node's packet. `channel` is null unless the packet was decrypted with that channel's PSK. */
export function toPacketEvent({ value: packet, data, content }, { slots, now }) {
  const port = PORT_NAMES[data?.portnum] ?? 'other'
  const isFromAir = packet.rxRssi !== 0
  // Firmware 2.8 replays stored positions without an RSSI, under the node's channel instead of the position's.
  const isReplayedPosition = port === 'position' && !isFromAir
  const slot = slots[packet.channel]
  const hasChannel = Boolean(data) && !packet.pkiEncrypted && !isReplayedPosition && isEnabledSlot(slot)
  const receivedAt = toTime(packet.rxTime, now) ?? (isFromAir ? now : null)

  return {
    port,
    from: packet.from,
    isBroadcast: packet.to === BROADCAST_ADDRESS,
    packetId: packet.id,
    channel: hasChannel ? { name: slot.settings.name, psk: slot.settings.psk } : null,
    payload: data?.payload ?? new Uint8Array(),
    replyId: data?.replyId || null,
    isReaction: Boolean(data?.emoji),
    hopCount: getHopCount(packet, data),
    snr: isFromAir ? packet.rxSnr : null,
    rssi: isFromAir ? packet.rxRssi : null,
    receivedAt,
    position: port === 'position' ? toPosition(content, { now, fallbackTime: isFromAir ? receivedAt : null }) : null
  }
}
