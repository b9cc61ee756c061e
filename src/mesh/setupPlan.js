import { Config } from '@meshtastic/protobufs'

import { findPreset, hasSingleFrequency, isDefaultChannelName } from '../protocol/meshtastic/presets'
import { findRegion } from '../protocol/meshtastic/regions'
import { DEFAULT_HOP_LIMIT, getOwnerNames, POSITION_SCHEDULES } from '../protocol/meshtastic/setup'
import { createDefaultPrimarySlot, findSlot, isPrimarySlot, matchesPlannedSlot, planSlots } from './channels'
import { createMeshError } from './errors'

const { Config_PositionConfig_GpsMode: GpsMode } = Config

const REQUIRED_SECTIONS = ['device', 'power', 'position', 'lora']

/** The fields that setup sets in each section, in write order. The tracker's other fields are written back as read. */
function planSections(config, { region, preset, style }) {
  const schedule = POSITION_SCHEDULES[style]
  return {
    // Other roles and modes sleep, do not relay, or drop the private port. A role change resets the position section.
    device: {
      role: Config.Config_DeviceConfig_Role.CLIENT,
      rebroadcastMode: Config.Config_DeviceConfig_RebroadcastMode.ALL
    },
    power: { isPowerSaving: false },
    position: {
      positionBroadcastSecs: schedule.intervalSeconds,
      positionBroadcastSmartEnabled: true,
      broadcastSmartMinimumIntervalSecs: schedule.minIntervalSeconds,
      broadcastSmartMinimumDistance: schedule.minDistanceMeters,
      gpsUpdateInterval: schedule.gpsIntervalSeconds,
      gpsMode: config.position.gpsMode === GpsMode.NOT_PRESENT ? GpsMode.NOT_PRESENT : GpsMode.ENABLED,
      fixedPosition: false
    },
    // Last, because the first region changes the node number on firmware 2.8.
    lora: {
      region: findRegion(region).code,
      usePreset: true,
      modemPreset: findPreset(preset).code,
      txEnabled: true,
      hopLimit: Math.max(config.lora.hopLimit, DEFAULT_HOP_LIMIT),
      channelNum: 0,
      overrideFrequency: 0,
      overrideDutyCycle: false
    }
  }
}

/** A named primary would put the tracker on another frequency than the group's, so it moves to a free slot. */
function planPrimary(slots, { region, preset }) {
  const primary = slots.find(isPrimarySlot)
  if (!primary || hasSingleFrequency({ region, preset }) || isDefaultChannelName(primary.settings.name, preset)) {
    return slots
  }
  const plannedSlots = planSlots(
    slots.map((slot) => (slot === primary ? createDefaultPrimarySlot(primary.index) : slot)),
    { add: [primary.settings] }
  )
  if (!findSlot(plannedSlots, primary.settings)) {
    throw createMeshError('slotsFull', `No free slot for the primary channel ${primary.settings.name}`)
  }
  return plannedSlots
}

/** The configuration that `device` must have after setup. `settings.channels` is a change for `planSlots`. */
export function planSetup(device, settings) {
  const missingSection = REQUIRED_SECTIONS.find((section) => !device.config[section])
  if (missingSection) throw createMeshError('refused', `The tracker reported no ${missingSection} section`)

  const { removeIds, ...additions } = settings.channels
  return {
    owner: getOwnerNames(settings.name),
    slots: planSlots(planPrimary(planSlots(device.slots, { removeIds }), settings), additions),
    sections: planSections(device.config, settings)
  }
}

export const hasFields = (message, fields) => Object.entries(fields).every(([name, value]) => message?.[name] === value)

/** The names of the parts of `plan` that `device` does not have. */
export function findDifferences(device, plan) {
  const differentSlots = plan.slots.filter((slot) => slot && !matchesPlannedSlot(device.slots[slot.index], slot))
  return [
    ...(hasFields(device.owner, plan.owner) ? [] : ['owner']),
    ...differentSlots.map((slot) => `channel ${slot.index}`),
    ...Object.keys(plan.sections).filter((section) => !hasFields(device.config[section], plan.sections[section]))
  ]
}
