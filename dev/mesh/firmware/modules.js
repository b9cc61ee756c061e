import { Mesh, Telemetry } from '@meshtastic/protobufs'

import { BROADCAST_ADDRESS, decodeMessage, encodeMessage, PortNum, Priority } from '../protobuf'
import { getDutyCyclePercent } from './modem'
import { hasCoordinates } from './positionCodec'
import { createPositionModule } from './positionModule'

const START_DELAY_MS = 30_000
const TELEMETRY_INTERVAL_MS = 60_000
const MAX_NODE_INFO_CHANNEL_PERCENT = 40

/** The node database, NodeInfo and local telemetry (NodeDB.cpp, NodeInfoModule.cpp, DeviceTelemetry.cpp). */
export function createModules(device) {
  const { clock, firmware, random, meter, timers, settings, hardware, nodes } = device
  const positionModule = createPositionModule(device)
  const bootedAt = clock.now()
  let lastNodeInfoAt = -Infinity

  function sendNodeInfo({ wantResponse = false, ...header } = {}) {
    const data = {
      portnum: PortNum.NODEINFO_APP,
      payload: encodeMessage(Mesh.UserSchema, settings.owner),
      wantResponse
    }
    if (device.sender.send({ ...header, priority: Priority.BACKGROUND, data }).isQueued) lastNodeInfoAt = clock.now()
  }

  function sendThrottledNodeInfo(options) {
    const isThrottled = clock.now() - lastNodeInfoAt < firmware.nodeInfoThrottleMs
    if (!isThrottled && meter.getChannelPercent() < MAX_NODE_INFO_CHANNEL_PERCENT) sendNodeInfo(options)
  }

  function scheduleNodeInfo(delayMs, wantResponse) {
    timers.schedule(delayMs, () => {
      const hasAirtime = meter.getTransmitPercent() < getDutyCyclePercent(settings.config.lora) / 2
      if (hasAirtime) sendThrottledNodeInfo({ wantResponse })
      scheduleNodeInfo(1000 * (settings.config.device.nodeInfoBroadcastSecs || 10800), false)
    })
  }

  function getDeviceMetrics() {
    return {
      batteryLevel: hardware.battery,
      voltage: 3.3 + 0.009 * hardware.battery,
      channelUtilization: meter.getChannelPercent(),
      airUtilTx: meter.getTransmitPercent(),
      uptimeSeconds: Math.floor((clock.now() - bootedAt) / 1000)
    }
  }

  function reportTelemetry() {
    timers.schedule(TELEMETRY_INTERVAL_MS, reportTelemetry)
    if (device.phoneApi.getQueuedPacketCount() > 0) return
    const variant = { case: 'deviceMetrics', value: getDeviceMetrics() }
    const payload = encodeMessage(Telemetry.TelemetrySchema, { time: device.getTimeSeconds(), variant })
    const header = {
      from: settings.nodeNumber,
      to: BROADCAST_ADDRESS,
      id: random.nextId(),
      priority: Priority.BACKGROUND
    }
    device.phoneApi.queuePacket({ ...header, data: { portnum: PortNum.TELEMETRY_APP, payload } })
  }

  /** Updates the node database from a packet that was decoded, and exchanges names with an unknown sender. */
  function handlePacket({ from, to, channel, hopStart, hopLimit, signal, data }) {
    const node = { num: from, channel: 0, ...nodes.get(from), snr: signal.snr, lastHeard: device.getTimeSeconds() }
    if (hopStart > 0) node.hopsAway = hopStart - hopLimit
    nodes.set(from, node)
    if (data.portnum === PortNum.NODEINFO_APP) {
      Object.assign(node, { channel, user: decodeMessage(Mesh.UserSchema, data.payload) ?? node.user })
    }
    if (to !== BROADCAST_ADDRESS && to !== settings.nodeNumber) return
    if (data.portnum === PortNum.POSITION_APP) {
      const position = decodeMessage(Mesh.PositionSchema, data.payload)
      if (hasCoordinates(position)) node.position = position
    }
    const isNameRequested = data.portnum === PortNum.NODEINFO_APP && data.wantResponse
    if (isNameRequested || !node.user) sendThrottledNodeInfo({ to: from, channel, wantResponse: !node.user })
  }

  function handlePhonePacket({ data }) {
    if (data.portnum === PortNum.POSITION_APP) positionModule.storePhonePosition(data.payload)
  }

  scheduleNodeInfo(START_DELAY_MS + random.nextInteger(START_DELAY_MS), true)
  timers.schedule(TELEMETRY_INTERVAL_MS, reportTelemetry)

  return {
    handlePacket,
    handlePhonePacket,
    getDeviceMetrics,
    broadcastNodeInfo: () => sendNodeInfo(),
    getOwnPosition: positionModule.getOwnPosition,
    schedulePositionBroadcast: positionModule.scheduleBroadcast
  }
}
