import { Config, Mesh } from '@meshtastic/protobufs'

import { decodeMessage, encodeMessage, PortNum, Priority } from '../protobuf'
import { getPositionPrecision } from './channels'
import { getDisplacementMeters, hasCoordinates, toPositionFields } from './positionCodec'

const POLL_INTERVAL_MS = 5000
const MAX_CHANNEL_PERCENT = 25

// The fields that the factory `position_flags` add to a GPS fix. They matter for the airtime.
const GPS_FIELDS = {
  locationSource: Mesh.Position_LocSource.LOC_INTERNAL,
  PDOP: 180,
  groundSpeed: 4,
  groundTrack: 27_150_000,
  satsInView: 9
}

/** Automatic position broadcasts, periodic and smart (PositionModule.cpp). */
export function createPositionModule(device) {
  const { clock, random, meter, timers, settings, hardware } = device
  const firstFixAt = clock.now() + POLL_INTERVAL_MS + random.nextInteger(POLL_INTERVAL_MS)
  let phonePosition
  let lastBroadcast = null
  let cancelBroadcast = null

  function getOwnPosition() {
    const isGpsEnabled = settings.config.position.gpsMode === Config.Config_PositionConfig_GpsMode.ENABLED
    if (!hardware.hasGps || !isGpsEnabled || !hardware.position) return phonePosition
    return { ...toPositionFields(hardware.position), ...GPS_FIELDS }
  }

  function getDueTime(position) {
    if (!lastBroadcast) return firstFixAt
    const config = settings.config.position
    const hasMoved =
      config.positionBroadcastSmartEnabled &&
      getDisplacementMeters(position, lastBroadcast.position) >= (config.broadcastSmartMinimumDistance || 100)
    const smartIntervalSeconds = hasMoved ? config.broadcastSmartMinimumIntervalSecs || 300 : Infinity
    return lastBroadcast.at + 1000 * Math.min(config.positionBroadcastSecs || 3600, smartIntervalSeconds)
  }

  function broadcastPosition() {
    const position = getOwnPosition()
    lastBroadcast = { at: clock.now(), position }
    // The lowest index with a precision gets the position, even when its slot is disabled.
    const channel = settings.channels.findIndex((slot) => getPositionPrecision(slot) !== 0)
    if (channel === -1) return
    const precisionBits = getPositionPrecision(settings.channels[channel])
    const payload = encodeMessage(Mesh.PositionSchema, { ...position, precisionBits, time: device.getTimeSeconds() })
    const data = { portnum: PortNum.POSITION_APP, payload }
    const { packet, isQueued } = device.sender.send({ channel, priority: Priority.BACKGROUND, data })
    if (isQueued) device.phoneApi.queuePacket(packet)
  }

  /** Call after the position or the configuration changes. The firmware polls, which adds up to 5 s. */
  function scheduleBroadcast() {
    cancelBroadcast?.()
    const position = getOwnPosition()
    if (!position) return
    const delayMs = Math.max(0, getDueTime(position) - clock.now()) + random.nextInteger(POLL_INTERVAL_MS)
    cancelBroadcast = timers.schedule(delayMs, () => {
      if (meter.getChannelPercent() < MAX_CHANNEL_PERCENT) broadcastPosition()
      scheduleBroadcast()
    })
  }

  function storePhonePosition(payload) {
    const position = decodeMessage(Mesh.PositionSchema, payload)
    if (!hasCoordinates(position) || settings.config.position.fixedPosition) return
    phonePosition = position
    if (position.time) device.setTimeSeconds(position.time)
    scheduleBroadcast()
  }

  return { getOwnPosition, scheduleBroadcast, storePhonePosition }
}
