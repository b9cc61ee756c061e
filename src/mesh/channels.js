import { clone, create, equals } from '@bufbuild/protobuf'
import { Channel } from '@meshtastic/protobufs'

import { getChannelId } from '../protocol/meshtastic/channelId'
import { areBytesEqual } from '../tools/bytes'

const { Channel_Role: Role, ChannelSchema } = Channel

export const SLOT_COUNT = 8

const EXACT_PRECISION_BITS = 32
const DEFAULT_PSK = Uint8Array.of(1)

// A slot is a Channel message, or null when the tracker's report of it is missing. A null slot is never written.
export const isEnabledSlot = (slot) => Boolean(slot?.settings) && slot.role !== Role.DISABLED
export const isFreeSlot = (slot) => slot?.role === Role.DISABLED
export const isPrimarySlot = (slot) => isEnabledSlot(slot) && slot.role === Role.PRIMARY

export const getPositionPrecision = (slot) => slot?.settings?.moduleSettings?.positionPrecision ?? 0

const getSlotChannelId = (slot) => (isEnabledSlot(slot) ? getChannelId(slot.settings) : null)

export const holdsChannel = (slot, { name, psk }) =>
  isEnabledSlot(slot) && slot.settings.name === name && areBytesEqual(slot.settings.psk, psk)

export const findSlot = (slots, channel) => slots.find((slot) => holdsChannel(slot, channel))

// `moduleSettings` is always present: before firmware 2.7.24, a primary without it reveals the exact position.
const createSlot = (index, role, { name, psk }) =>
  create(ChannelSchema, { index, role, settings: { name, psk, moduleSettings: {} } })

export const createDefaultPrimarySlot = (index) => createSlot(index, Role.PRIMARY, { name: '', psk: DEFAULT_PSK })

// The settings are cleared too, because firmware 2.7 ignores the role when it picks the channel for positions.
const createFreeSlot = (index) => create(ChannelSchema, { index, role: Role.DISABLED, settings: {} })

function withPositionPrecision(slot, positionPrecision) {
  const copy = clone(ChannelSchema, slot)
  copy.settings.moduleSettings ??= create(Channel.ModuleSettingsSchema)
  copy.settings.moduleSettings.positionPrecision = positionPrecision
  return copy
}

function removeChannels(slots, channelIds) {
  return slots.map((slot) => {
    if (!channelIds.includes(getSlotChannelId(slot))) return slot
    return isPrimarySlot(slot) ? createDefaultPrimarySlot(slot.index) : createFreeSlot(slot.index)
  })
}

function addChannel(slots, channel) {
  const currentSlot = findSlot(slots, channel)
  const targetSlot = currentSlot ?? slots.find(isFreeSlot)
  if (!targetSlot) return slots
  // Rebuilding an existing slot turns its MQTT uplink and downlink off.
  const slot = createSlot(targetSlot.index, currentSlot?.role ?? Role.SECONDARY, channel)
  const newSlot = withPositionPrecision(slot, getPositionPrecision(currentSlot))
  return slots.map((other) => (other === targetSlot ? newSlot : other))
}

function setPositionChannel(slots, channelId) {
  return slots.map((slot) => {
    if (!isEnabledSlot(slot)) return getPositionPrecision(slot) === 0 ? slot : createFreeSlot(slot.index)
    const isPositionChannel = getSlotChannelId(slot) === channelId
    if (!isPositionChannel && !isPrimarySlot(slot) && getPositionPrecision(slot) === 0) return slot
    return withPositionPrecision(slot, isPositionChannel ? EXACT_PRECISION_BITS : 0)
  })
}

/**
 * The slots after a change. Channels in `add` take free slots in order and are skipped when none is left.
 * `positionChannelId` makes that channel the only one with positions; null means none; undefined changes nothing.
 */
export function planSlots(slots, { removeIds = [], add = [], positionChannelId }) {
  const plannedSlots = add.reduce(addChannel, removeChannels(slots, removeIds))
  return positionChannelId === undefined ? plannedSlots : setPositionChannel(plannedSlots, positionChannelId)
}

/** The planned slots that differ. One that shares positions comes last, so an interruption never widens sharing. */
export function getChangedSlots(slots, plannedSlots) {
  return plannedSlots
    .filter((slot, index) => slot && !equals(ChannelSchema, slot, slots[index]))
    .sort((left, right) => getPositionPrecision(left) - getPositionPrecision(right) || left.index - right.index)
}

/** The properties of a slot that a read-back must reproduce. Holds no PSK. */
export function describeSlot(slot, slots) {
  if (!isEnabledSlot(slot)) return null
  // A secondary without a PSK uses the primary's. A PSK of one byte selects a published key or no encryption.
  const { psk } = slot.settings.psk.length > 0 ? slot.settings : (slots.find(isPrimarySlot) ?? slot).settings
  return {
    index: slot.index,
    id: getChannelId(slot.settings),
    name: slot.settings.name,
    isPrimary: isPrimarySlot(slot),
    isPublic: psk.length <= 1,
    positionPrecision: getPositionPrecision(slot),
    isUplinkEnabled: slot.settings.uplinkEnabled
  }
}

export const matchesPlannedSlot = (slot, plannedSlot) =>
  slot !== null && JSON.stringify(describeSlot(slot, [])) === JSON.stringify(describeSlot(plannedSlot, []))
