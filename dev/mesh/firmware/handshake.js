import { Mesh, ModuleConfig } from '@meshtastic/protobufs'

import { BROADCAST_ADDRESS, encodeMessage, PortNum, Priority, wrapVariant } from '../protobuf'

const NONCE_WITHOUT_NODES = 69420
const NONCE_ONLY_NODES = 69421
const CONFIG_SECTIONS = ['device', 'position', 'power', 'network', 'display', 'lora', 'bluetooth', 'security']

// FromRadio.region_presets (field 19), which 2.8 added and the protobuf package does not know.
const REGION_PRESETS_FRAME = [0x9a, 0x01, 0x0f, 0x0a, 0x09, 0x0a, 0x07, 0, 1, 3, 4, 5, 6, 7, 0x12, 0x02, 0x08, 0x03]

export const encodeFromRadio = (variantName, value) =>
  encodeMessage(Mesh.FromRadioSchema, wrapVariant(variantName, value))

export const encodeMyInfo = ({ settings, nodes }) =>
  encodeFromRadio('myInfo', { myNodeNum: settings.nodeNumber, minAppVersion: 30200, nodedbCount: nodes.size + 1 })

export function encodePacket({ data, encrypted, signal, ...header }) {
  const reception = signal && {
    rxSnr: signal.snr,
    rxRssi: signal.rssi,
    transportMechanism: Mesh.MeshPacket_TransportMechanism.TRANSPORT_LORA
  }
  const content = data ? wrapVariant('decoded', data) : wrapVariant('encrypted', encrypted)
  return encodeFromRadio('packet', { ...header, ...reception, ...content })
}

function encodeOwnNode({ settings, modules }) {
  return encodeFromRadio('nodeInfo', {
    num: settings.nodeNumber,
    user: settings.owner,
    position: modules.getOwnPosition(),
    deviceMetrics: modules.getDeviceMetrics(),
    isFavorite: true
  })
}

function encodeSettings({ firmware, settings }) {
  const { owner, config, channels } = settings
  const moduleNames = ModuleConfig.ModuleConfigSchema.fields.map(({ localName }) => localName)
  return [
    encodeFromRadio('metadata', {
      firmwareVersion: `${firmware.version}.0000000`,
      hwModel: owner.hwModel,
      role: config.device.role,
      hasBluetooth: true,
      hasPKC: true
    }),
    ...(firmware.isVersion28 ? [Uint8Array.from(REGION_PRESETS_FRAME)] : []),
    ...channels.map((channel) => encodeFromRadio('channel', channel)),
    ...[...CONFIG_SECTIONS, 'sessionkey', 'deviceUi'].map((section) =>
      encodeFromRadio('config', wrapVariant(section, config[section] ?? {}))
    ),
    ...Array.from({ length: firmware.moduleConfigCount }, (_, index) =>
      encodeFromRadio('moduleConfig', moduleNames[index] ? wrapVariant(moduleNames[index], {}) : {})
    )
  ]
}

/** 2.8 replays cached positions as packets with no RSSI, on the node's stored channel rather than the position's. */
function encodeReplayedPosition(node, { random, settings }) {
  const { hopLimit } = settings.config.lora
  return encodePacket({
    from: node.num,
    to: BROADCAST_ADDRESS,
    id: random.nextId(),
    channel: node.channel,
    rxTime: node.lastHeard,
    hopStart: hopLimit,
    hopLimit: Math.max(0, hopLimit - (node.hopsAway ?? 0)),
    priority: Priority.BACKGROUND,
    signal: { snr: node.snr },
    data: { portnum: PortNum.POSITION_APP, payload: encodeMessage(Mesh.PositionSchema, node.position) }
  })
}

/** Returns the FromRadio frames that answer `want_config_id` = `nonce`, in order (PhoneAPI.cpp). */
export function buildHandshake(device, nonce) {
  const { isVersion28 } = device.firmware
  const nodes = nonce === NONCE_WITHOUT_NODES ? [] : [...device.nodes.values()]
  const nodeFrames = nodes.map((node) =>
    encodeFromRadio('nodeInfo', isVersion28 ? { ...node, position: undefined } : node)
  )
  const replayedNodes = isVersion28 ? nodes.filter(({ position }) => position) : []
  const completionFrames = [
    encodeFromRadio('configCompleteId', nonce),
    ...replayedNodes.map((node) => encodeReplayedPosition(node, device))
  ]
  if (nonce === NONCE_ONLY_NODES) return [encodeOwnNode(device), ...nodeFrames, ...completionFrames]
  return [
    encodeMyInfo(device),
    encodeFromRadio('deviceuiConfig', {}),
    encodeOwnNode(device),
    ...encodeSettings(device),
    ...nodeFrames,
    encodeFromRadio('fileInfo', { fileName: '/prefs/config.proto', sizeBytes: 212 }),
    ...completionFrames
  ]
}
