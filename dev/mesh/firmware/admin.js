import { create } from '@bufbuild/protobuf'
import { Admin, Channel } from '@meshtastic/protobufs'

import {
  decodeMessage,
  decodeText,
  encodeMessage,
  encodeText,
  PortNum,
  Region,
  RoutingError,
  wrapVariant
} from '../protobuf'
import { CHANNEL_SLOT_COUNT, ChannelRole } from './channels'
import { buildRoutingData } from './sender'
import { activateRegion, enforceLicensedMode } from './settings'

const TRANSACTION_IDLE_TIMEOUT_MS = 60_000
const MAX_BYTE_LENGTHS = { longName: 39, shortName: 4, channelName: 11, psk: 32 }

// Changing one of these fields reboots the tracker. In a section that is not listed, every write does.
const REBOOTING_FIELDS = {
  device: ['role', 'rebroadcastMode', 'buttonGpio', 'buzzerGpio'],
  power: ['isPowerSaving', 'lsSecs', 'minWakeSecs', 'onBatteryShutdownAfterSecs', 'sdsSecs', 'waitBluetoothSecs'],
  lora: ['usePreset', 'region', 'modemPreset', 'bandwidth', 'spreadFactor', 'txPower', 'channelNum']
}

const getByteLength = (text = '') => encodeText(text).length
const isBlank = (text) => text !== '' && text.trim() === ''
const truncateText = (text, byteLength) => decodeText(encodeText(text).slice(0, byteLength)).replace(/\uFFFD$/, '')

/** The firmware decodes into fixed-size buffers, so one oversized field makes the whole message unparseable. */
function fitsBuffers({ case: variantName, value }) {
  if (variantName === 'setOwner') {
    return ['longName', 'shortName'].every((field) => getByteLength(value[field]) <= MAX_BYTE_LENGTHS[field])
  }
  if (variantName !== 'setChannel' || !value.settings) return true
  const { name, psk } = value.settings
  return getByteLength(name) <= MAX_BYTE_LENGTHS.channelName && psk.length <= MAX_BYTE_LENGTHS.psk
}

/** Local administration: whole-section writes, transactions and reboots (AdminModule.cpp). */
export function createAdmin(device) {
  const { clock, firmware, faults, settings } = device
  let isTransactionOpen = false
  let lastMessageAt = 0

  function saveChanges({ needsReboot = false, stopsBluetooth = needsReboot } = {}) {
    device.applySettings()
    if (isTransactionOpen) return
    device.saveSettings()
    if (needsReboot) device.scheduleReboot({ stopsBluetooth })
  }

  function setOwner({ longName, shortName, isLicensed }) {
    const { owner } = settings
    if (isBlank(longName) || isBlank(shortName)) return RoutingError.BAD_REQUEST
    const changes = {
      longName: truncateText(longName, firmware.maxLongNameByteLength) || owner.longName,
      shortName: shortName || owner.shortName,
      isLicensed
    }
    if (Object.entries(changes).every(([field, value]) => owner[field] === value)) return
    Object.assign(owner, changes)
    enforceLicensedMode(settings)
    saveChanges({ needsReboot: true, stopsBluetooth: false })
  }

  function setChannel(channel) {
    if (channel.index < 0 || channel.index >= CHANNEL_SLOT_COUNT) return RoutingError.BAD_REQUEST
    for (const other of settings.channels) {
      if (channel.role === ChannelRole.PRIMARY && other.role === ChannelRole.PRIMARY) other.role = ChannelRole.SECONDARY
    }
    channel.settings ??= create(Channel.ChannelSettingsSchema)
    settings.channels[channel.index] = channel
    enforceLicensedMode(settings)
    saveChanges()
  }

  function setConfig({ payloadVariant: { case: section, value } }) {
    const previous = settings.config[section]
    const previousNodeNumber = settings.nodeNumber
    settings.config[section] = value
    const isLora = section === 'lora'
    if (isLora && previous.region === Region.UNSET && value.region !== Region.UNSET) activateRegion(settings, device)
    if (settings.nodeNumber !== previousNodeNumber && firmware.resendsMyInfo) device.phoneApi.resendMyInfo()
    const hasRebootingChange = REBOOTING_FIELDS[section]?.some((field) => previous[field] !== value[field]) ?? true
    saveChanges({ needsReboot: hasRebootingChange && !(isLora && firmware.isVersion28) })
  }

  function endTransaction(options) {
    isTransactionOpen = false
    saveChanges(options)
  }

  // A handler returns a response's fields, a `Routing.Error`, or nothing on success.
  const handlers = {
    setOwner,
    setChannel,
    setConfig,
    setTimeOnly: device.setTimeSeconds,
    beginEditSettings() {
      isTransactionOpen = true
    },
    commitEditSettings: () => endTransaction({ needsReboot: true }),
    getOwnerRequest: () => wrapVariant('getOwnerResponse', settings.owner),
    getChannelRequest(slotNumber) {
      const channel = settings.channels[slotNumber - 1]
      return channel ? wrapVariant('getChannelResponse', channel) : RoutingError.BAD_REQUEST
    },
    getConfigRequest(configType) {
      const section = Admin.AdminMessage_ConfigType[configType].replace('_CONFIG', '').toLowerCase()
      return wrapVariant('getConfigResponse', wrapVariant(section, settings.config[section]))
    }
  }

  function executeMessage(payload) {
    const variant = decodeMessage(Admin.AdminMessageSchema, payload)?.payloadVariant
    if (!variant || !fitsBuffers(variant)) return RoutingError.NO_RESPONSE
    // Decoded again, because the settings take ownership of `variant` and modify it.
    const { case: type, value } = decodeMessage(Admin.AdminMessageSchema, payload).payloadVariant
    if (!type?.startsWith('get')) device.log.adminWrites.push({ type, value })
    if (settings.config.security.isManaged) return RoutingError.NO_RESPONSE

    const isIdle = clock.now() - lastMessageAt > TRANSACTION_IDLE_TIMEOUT_MS
    if (firmware.isVersion28 && isTransactionOpen && isIdle) endTransaction()
    lastMessageAt = clock.now()
    const write = faults.interceptAdmin({ type: variant.case, value: variant.value })
    return (write && handlers[write.type]?.(write.value)) ?? RoutingError.NONE
  }

  function handlePacket(request) {
    const outcome = executeMessage(request.data.payload)
    if (request.data.wantResponse) {
      const data =
        typeof outcome === 'number'
          ? buildRoutingData(request.id, outcome)
          : {
              portnum: PortNum.ADMIN_APP,
              requestId: request.id,
              payload: encodeMessage(Admin.AdminMessageSchema, outcome)
            }
      device.phoneApi.queuePacket(device.sender.send({ to: settings.nodeNumber, data }).packet)
    } else if (request.wantAck) {
      device.sender.reportOutcome(request, RoutingError.NONE)
    }
    if (device.log.adminWrites.length === faults.linkDropWriteCount) {
      faults.linkDropWriteCount = null
      device.dropLink()
    }
  }

  return { handlePacket }
}
