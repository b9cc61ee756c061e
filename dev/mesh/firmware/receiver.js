import { Config } from '@meshtastic/protobufs'

import { BROADCAST_ADDRESS, PortNum, Priority, RoutingError } from '../protobuf'
import { decodeFrame } from './frames'
import { buildRoutingData } from './sender'

const RECENT_TEXT_ID_COUNT = 50
const QUIET_CHANNEL_PERCENT = 10
const QUIET_TRANSMIT_PERCENT = 4

const Role = Config.Config_DeviceConfig_Role
const Mode = Config.Config_DeviceConfig_RebroadcastMode

const isText = (packet) => packet.data?.portnum === PortNum.TEXT_MESSAGE_APP
const isFromOriginator = ({ hopStart, hopLimit }) => hopStart > 0 && hopStart === hopLimit

/** The receiving half of the router: duplicates and managed flooding (FloodingRouter.cpp, RoutingModule.cpp). */
export function createReceiver(device) {
  const { firmware, meter, settings, transmitter, sender } = device
  const history = new Map()
  const recentTextIds = []

  function rememberTextId(packet) {
    if (!firmware.dropsRecentTextIds || !isText(packet)) return
    if (recentTextIds.push(packet.id) > RECENT_TEXT_ID_COUNT) recentTextIds.shift()
  }

  /** Returns how many copies of `frame` this node had heard before. */
  function recordCopy({ from, id }) {
    const key = `${from}:${id}`
    const copyCount = history.get(key) ?? 0
    history.delete(key)
    history.set(key, copyCount + 1)
    if (history.size > firmware.packetHistoryLength) history.delete(history.keys().next().value)
    return copyCount
  }

  function relay(frame, packet) {
    const { role, rebroadcastMode } = settings.config.device
    if (frame.hopLimit === 0 || frame.to === settings.nodeNumber) return
    if (role === Role.CLIENT_MUTE || rebroadcastMode === Mode.NONE) return
    sender.queueFrame({
      frame: { ...frame, hopLimit: frame.hopLimit - 1, relayNode: settings.nodeNumber & 0xff },
      priority: isText(packet) ? Priority.HIGH : Priority.DEFAULT,
      signal: packet.signal
    })
  }

  function getCancellingCopyCount(packet) {
    const { role } = settings.config.device
    if (role === Role.ROUTER || role === Role.ROUTER_LATE || (firmware.isVersion28 && !packet.data)) return Infinity
    const isQuiet =
      meter.getChannelPercent() <= QUIET_CHANNEL_PERCENT && meter.getTransmitPercent() <= QUIET_TRANSMIT_PERCENT
    return firmware.relaysTextAfterOneDuplicate && isText(packet) && isQuiet ? 2 : 1
  }

  function handleDuplicate(frame, packet, copyCount) {
    const queuedFrame = transmitter.findQueuedFrame(frame)
    if (!queuedFrame) {
      // The originator repeats a frame that nobody was heard to relay, so it is relayed again but not delivered.
      if (isFromOriginator(frame)) relay(frame, packet)
    } else if (frame.hopLimit - 1 > queuedFrame.hopLimit) {
      transmitter.cancel(frame)
      relay(frame, packet)
    } else if (!isFromOriginator(frame) && copyCount >= getCancellingCopyCount(packet)) {
      transmitter.cancel(frame)
    }
  }

  function isRefusedByMode(packet) {
    const { rebroadcastMode } = settings.config.device
    if (packet.data) return rebroadcastMode === Mode.CORE_PORTNUMS_ONLY && packet.data.portnum === PortNum.PRIVATE_APP
    const isLocalOnly = rebroadcastMode === Mode.LOCAL_ONLY || rebroadcastMode === Mode.KNOWN_ONLY
    return isLocalOnly || (firmware.isVersion28 && settings.owner.isLicensed)
  }

  function deliver(packet) {
    const isDirect = packet.to === settings.nodeNumber
    if (packet.data) {
      device.modules.handlePacket(packet)
      if (isDirect) sender.stopRetransmission(packet.data.requestId)
      if (isDirect && packet.wantAck) {
        sender.send({ to: packet.from, channel: packet.channel, data: buildRoutingData(packet.id, RoutingError.NONE) })
      }
    }
    if (!isDirect && packet.to !== BROADCAST_ADDRESS) return
    rememberTextId(packet)
    if (packet.data || !firmware.isVersion28) device.phoneApi.queuePacket(packet)
  }

  function routeFrame(frame, signal) {
    const packet = decodeFrame(device, frame, signal)
    const copyCount = recordCopy(frame)
    if (isRefusedByMode(packet)) return
    // The list of text ids is compared with every frame, whatever its sender and port.
    if (copyCount > 0 || recentTextIds.includes(frame.id)) return handleDuplicate(frame, packet, copyCount)
    relay(frame, packet)
    deliver(packet)
  }

  function receive(frame, signal, airtimeMs) {
    meter.recordReception(airtimeMs)
    sender.postponeRetransmissions(airtimeMs)
    if (frame.from === settings.nodeNumber) sender.handleOwnFrame(frame, signal)
    else routeFrame(frame, signal)
    transmitter.restartDelay()
  }

  return { receive, rememberTextId }
}
