import { Config } from '@meshtastic/protobufs'

import { CUSTOM_PRESET, getPresetName, hasSingleFrequency, isDefaultChannelName } from '../protocol/meshtastic/presets'
import { getRegionName } from '../protocol/meshtastic/regions'
import { SECOND_MS } from '../tools/durations'
import { describeSlot, isEnabledSlot, isFreeSlot, isPrimarySlot, SLOT_COUNT } from './channels'

const EXTERNAL_POWER_LEVEL = 101
const DEFAULT_POSITION_INTERVAL_SECONDS = 3600

/** What the connected tracker has reported about itself. It holds PSKs: expose it only through `describeDevice`. */
export const createDevice = () => ({
  nodeNumber: null,
  firmwareVersion: null,
  owner: null,
  metrics: null,
  isManaged: false,
  isMapReportingEnabled: false,
  config: {},
  slots: Array(SLOT_COUNT).fill(null)
})

function applyConfigSection(device, { case: section, value }) {
  // The security section holds the private key, which the app has no use for.
  if (section === 'security') device.isManaged = value.isManaged
  else if (section) device.config[section] = value
}

/** Applies a frame that describes the tracker itself. Returns false for any other frame. */
export function applyDeviceFrame(device, { variant, value }) {
  switch (variant) {
    case 'myInfo':
      device.nodeNumber = value.myNodeNum
      return true
    case 'metadata':
      device.firmwareVersion = value.firmwareVersion
      return true
    case 'channel':
      if (value.index in device.slots) device.slots[value.index] = value
      return true
    case 'config':
      applyConfigSection(device, value.payloadVariant)
      return true
    case 'moduleConfig':
      if (value.payloadVariant.case === 'mqtt') {
        const mqtt = value.payloadVariant.value
        device.isMapReportingEnabled = mqtt.enabled && mqtt.mapReportingEnabled
      }
      return true
    case 'nodeInfo':
      if (value.num !== device.nodeNumber) return false
      device.owner = value.user ?? null
      device.metrics = value.deviceMetrics ?? null
      return true
    default:
      return false
  }
}

function describeRadio({ config: { lora }, slots }) {
  if (!lora) return { region: null, preset: null, canTransmit: false, hasDefaultFrequency: true }

  const region = getRegionName(lora.region)
  const preset = lora.usePreset ? getPresetName(lora.modemPreset) : CUSTOM_PRESET
  const primaryName = slots.find(isPrimarySlot)?.settings.name ?? ''
  const hasDefaultSlot =
    hasSingleFrequency({ region, preset }) || (lora.channelNum === 0 && isDefaultChannelName(primaryName, preset))
  return {
    region,
    preset,
    canTransmit: region !== null && lora.txEnabled,
    hasDefaultFrequency: hasDefaultSlot && lora.overrideFrequency === 0
  }
}

/** A serializable summary without keys. */
export function describeDevice(device) {
  const { config, metrics, owner, slots } = device
  const batteryLevel = metrics?.batteryLevel ?? null
  const isExternallyPowered = batteryLevel >= EXTERNAL_POWER_LEVEL
  return {
    nodeNumber: device.nodeNumber,
    firmwareVersion: device.firmwareVersion,
    ownerName: owner?.longName ?? null,
    isLicensed: owner?.isLicensed ?? false,
    isManaged: device.isManaged,
    isMapReportingEnabled: device.isMapReportingEnabled,
    ...describeRadio(device),
    hasGps: config.position?.gpsMode === Config.Config_PositionConfig_GpsMode.ENABLED,
    positionIntervalMs: (config.position?.positionBroadcastSecs || DEFAULT_POSITION_INTERVAL_SECONDS) * SECOND_MS,
    battery: isExternallyPowered ? null : batteryLevel,
    isExternallyPowered,
    airUtilTx: metrics?.airUtilTx ?? null,
    channels: slots.filter(isEnabledSlot).map((slot) => describeSlot(slot, slots)),
    freeSlotCount: slots.filter(isFreeSlot).length
  }
}
