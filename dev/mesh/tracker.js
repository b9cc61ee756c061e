import { buildChannel, describeChannel } from './firmware/channels'
import { bootDevice } from './firmware/device'
import { toPositionFields } from './firmware/positionCodec'
import { copySettings, createSettings, formatNodeId } from './firmware/settings'
import { describeFirmware } from './firmware/versions'

const REBOOT_DELAY_MS = 7000
const BOOT_DURATION_MS = 4000

/** A tracker: its power and Bluetooth states around the firmware, and the controls that tests use. */
export function createTracker({ clock, random, medium, onAdvertisingChange }, options) {
  const { firmwareVersion = '2.7.26', hasGps = true, battery = 87, position = null } = options
  const firmware = describeFirmware(firmwareVersion)
  const hardware = { hasGps, battery, position }
  const faults = {
    isDutyCycleExceeded: false,
    extraTransmitPercent: 0,
    linkDropWriteCount: null,
    interceptAdmin: (write) => write
  }
  const log = { writes: [], adminWrites: [] }
  const nodes = new Map()
  const macSuffix = formatNodeId(random.nextId()).slice(1)

  let savedSettings = createSettings({ ...options, hasGps }, { firmware, random })
  let device = null
  let link = null
  let isBluetoothRunning = false
  let bootTimerId = null

  const getSettings = () => device?.settings ?? savedSettings

  function closeLink() {
    link = null
    device.phoneApi.close()
    onAdvertisingChange()
  }

  function dropLink() {
    if (!link) return
    const { onDisconnect } = link
    closeLink()
    onDisconnect()
  }

  function stopBluetooth() {
    isBluetoothRunning = false
    dropLink()
  }

  function powerOff() {
    if (bootTimerId !== null) clock.clearTimeout(bootTimerId)
    stopBluetooth()
    device?.timers.cancelAll()
    device = null
  }

  function reboot() {
    powerOff()
    bootTimerId = clock.setTimeout(powerOn, BOOT_DURATION_MS)
  }

  function scheduleReboot({ stopsBluetooth }) {
    if (stopsBluetooth) stopBluetooth()
    device.timers.schedule(REBOOT_DELAY_MS, reboot)
  }

  function saveSettings() {
    savedSettings = copySettings(getSettings())
  }

  function powerOn() {
    if (device) return
    const board = { node: tracker, clock, random, medium, firmware, hardware, faults, log, nodes }
    device = bootDevice({ ...board, settings: copySettings(savedSettings), saveSettings, scheduleReboot, dropLink })
    isBluetoothRunning = true
    onAdvertisingChange()
  }

  /** Opens the one client connection. Returns synchronous `{ write, read, close }`. */
  function openLink({ onData, onDisconnect }) {
    const { phoneApi } = device
    let previousWrite = null
    link = { onDisconnect }
    phoneApi.open(onData)
    return {
      write(bytes) {
        // The Bluetooth stack discards a write that repeats the previous one.
        if (bytes.join() !== previousWrite) phoneApi.write(Uint8Array.from(bytes))
        previousWrite = bytes.join()
      },
      read: phoneApi.read,
      close: closeLink
    }
  }

  /** Changes the settings as another app would between two of our connections, so the link drops. */
  function editSettings(edit) {
    edit(getSettings())
    device?.applySettings()
    saveSettings()
    dropLink()
  }

  const tracker = {
    bleId: `F4:12:${macSuffix.toUpperCase().match(/../g).join(':')}`,
    writes: log.writes,
    adminWrites: log.adminWrites,
    get nodeNumber() {
      return getSettings().nodeNumber
    },
    get owner() {
      return getSettings().owner
    },
    get config() {
      return getSettings().config
    },
    /** Eight slots, each `{ name, psk, positionPrecision, uplinkEnabled }` or null. */
    get channels() {
      return getSettings().channels.map(describeChannel)
    },
    get bleName() {
      const { longName, shortName } = getSettings().owner
      return `${longName.startsWith('Meshtastic ') ? 'Meshtastic' : shortName}_${macSuffix.slice(-4)}`
    },
    isOn: () => device !== null,
    isConnected: () => link !== null,
    isAdvertising: () => isBluetoothRunning && !link,
    openLink,
    dropLink,
    powerOn,
    powerOff,
    reboot,

    setChannel: (index, description) =>
      editSettings(({ channels }) => {
        channels[index] = buildChannel(index, description)
      }),
    swapChannels: (firstIndex, secondIndex) =>
      editSettings(({ channels }) => {
        const [first, second] = [channels[firstIndex], channels[secondIndex]].map(describeChannel)
        channels[firstIndex] = buildChannel(firstIndex, second)
        channels[secondIndex] = buildChannel(secondIndex, first)
      }),
    updateConfig: (section, values) => editSettings(({ config }) => Object.assign(config[section], values)),

    setPosition(newPosition) {
      hardware.position = newPosition
      device?.modules.schedulePositionBroadcast()
    },
    setBattery(level) {
      hardware.battery = level
    },
    announceName: () => device.modules.broadcastNodeInfo(),
    /** Stores a node as if it had been heard earlier. The phone learns of it at its next handshake. */
    addKnownNode({
      nodeNumber,
      longName,
      shortName,
      position: nodePosition,
      snr,
      hopCount,
      lastHeardAt = clock.now()
    }) {
      const lastHeard = Math.floor(lastHeardAt / 1000)
      nodes.set(nodeNumber, {
        num: nodeNumber,
        user: longName ? { id: formatNodeId(nodeNumber), longName, shortName } : undefined,
        position: nodePosition ? { ...toPositionFields(nodePosition), time: lastHeard } : undefined,
        channel: 0,
        snr,
        hopsAway: hopCount,
        lastHeard
      })
    },

    setDutyCycleExceeded(isExceeded) {
      faults.isDutyCycleExceeded = isExceeded
    },
    setExtraAirtimePercent(percent) {
      faults.extraTransmitPercent = percent
    },
    dropLinkAfterAdminWrites(writeCount) {
      faults.linkDropWriteCount = log.adminWrites.length + writeCount
    },
    /** `intercept({ type, value })` returns the admin message to apply, or null to acknowledge and ignore it. */
    interceptAdmin(intercept) {
      faults.interceptAdmin = intercept
    },
    injectFrame: (bytes) => device.phoneApi.queueFrame(bytes)
  }

  medium.addStation(tracker, () => device?.radio ?? null)
  powerOn()
  return tracker
}
