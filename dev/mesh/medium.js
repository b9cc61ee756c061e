import { BROADCAST_ADDRESS, PortNum } from './protobuf'

const MAX_SNR_DB = 8
const SNR_RANGE_DB = 28
const NOISE_FLOOR_DBM = -110

const PORT_NAMES = {
  [PortNum.TEXT_MESSAGE_APP]: 'text',
  [PortNum.PRIVATE_APP]: 'private',
  [PortNum.POSITION_APP]: 'position',
  [PortNum.NODEINFO_APP]: 'nodeInfo',
  [PortNum.ROUTING_APP]: 'routing'
}

/** A lossier link is a weaker one. The SNR sets a receiver's relay delay. */
function getSignal(lossProbability) {
  const snr = Math.round((MAX_SNR_DB - SNR_RANGE_DB * lossProbability) * 4) / 4
  return { snr, rssi: Math.round(NOISE_FLOOR_DBM + 2 * snr) }
}

function describeTransmission(node, frame, at, airtimeMs) {
  return {
    at,
    airtimeMs,
    transmitter: node,
    from: frame.from,
    isBroadcast: frame.to === BROADCAST_ADDRESS,
    isRelay: frame.from !== node.nodeNumber,
    packetId: frame.id,
    port: PORT_NAMES[frame.data.portnum] ?? 'other',
    payload: frame.data.payload,
    channelName: frame.channelName,
    hopLimit: frame.hopLimit,
    receivers: []
  }
}

/**
 * The shared radio channel: links, loss, half duplex and collisions. Two transmissions that overlap at a
 * receiver are both lost there; there is no capture effect.
 */
export function createMedium({ clock, random }) {
  const stations = new Map()
  const transmissions = []
  let lossRule = null

  /** `getRadio()` returns `{ tuning, receive(frame, signal, airtimeMs) }`, or null while the node is off. */
  function addStation(node, getRadio) {
    stations.set(node, { node, getRadio, links: new Map(), isInRange: true, receptions: new Set(), isSending: false })
  }

  function getLossProbability(sender, receiver) {
    if (sender === receiver || !sender.isInRange || !receiver.isInRange) return null
    return sender.links.has(receiver) ? sender.links.get(receiver) : 0
  }

  function corruptReceptions(station) {
    for (const reception of station.receptions) reception.isCorrupted = true
  }

  function startReceptions(sender, timing) {
    const { tuning } = sender.getRadio()
    const receptions = []
    for (const receiver of stations.values()) {
      const lossProbability = getLossProbability(sender, receiver)
      if (lossProbability === null || receiver.getRadio()?.tuning !== tuning) continue
      const isCorrupted = receiver.isSending || receiver.receptions.size > 0
      const reception = { ...timing, receiver, lossProbability, isCorrupted }
      corruptReceptions(receiver)
      receiver.receptions.add(reception)
      receptions.push(reception)
    }
    return receptions
  }

  function transmit(node, frame, { airtimeMs, detectionMs }) {
    const sender = stations.get(node)
    const now = clock.now()
    const transmission = describeTransmission(node, frame, now, airtimeMs)
    transmissions.push(transmission)
    sender.isSending = true
    corruptReceptions(sender)
    const receptions = startReceptions(sender, { detectableAt: now + detectionMs, endsAt: now + airtimeMs })

    clock.setTimeout(() => {
      sender.isSending = false
      for (const reception of receptions) reception.receiver.receptions.delete(reception)
      for (const { receiver, lossProbability, isCorrupted } of receptions) {
        if (isCorrupted || random.nextFloat() < lossProbability || lossRule?.(transmission, receiver.node)) continue
        transmission.receivers.push(receiver.node)
        receiver.getRadio()?.receive(frame, getSignal(lossProbability), airtimeMs)
      }
    }, airtimeMs)
  }

  /** Carrier sense: the time until the transmissions that `node` can detect have ended, or 0. */
  function getBusyMs(node) {
    const now = clock.now()
    const detected = [...stations.get(node).receptions].filter(({ detectableAt }) => detectableAt <= now)
    return Math.max(0, ...detected.map(({ endsAt }) => endsAt - now))
  }

  return {
    transmissions,
    addStation,
    transmit,
    getBusyMs,
    setLink(firstNode, secondNode, lossProbability) {
      const [first, second] = [stations.get(firstNode), stations.get(secondNode)]
      first.links.set(second, lossProbability)
      second.links.set(first, lossProbability)
    },
    setInRange(node, isInRange) {
      stations.get(node).isInRange = isInRange
    },
    setLossRule(rule) {
      lossRule = rule
    }
  }
}
