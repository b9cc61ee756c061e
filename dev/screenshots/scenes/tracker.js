import { createGroup, leaveGroup } from '../../../src/store/groups'
import { keepTrackerSetup, pairTracker } from '../../../src/store/tracker'
import { MINUTE_MS, SECOND_MS } from '../../../src/tools/durations'
import { enableMapReporting, switchLocationOff } from '../../../test/support/trackerStates'
import { createForeignChannels, getGroupChannel } from '../../../test/tracker/support'
import { defineScenes } from '../defineScenes'

const LONG_GROUP_NAME = 'Grande Traversata delle Alpi Occidentali'
const PUBLIC_POSITIONS = { name: '', psk: Uint8Array.of(1), positionPrecision: 13 }

async function addHiker({ world, language }, options) {
  const phone = await world.addPhone({ name: 'Giulia', language, ...options })
  const groupId = await world.createGroup('Alta Via 1', [phone])
  return { phone, groupId }
}

async function addPairedTracker({ world }, phone, options) {
  const tracker = world.mesh.addTracker(options)
  await world.clock.runUntil(phone.dispatch(pairTracker(tracker.bleId)))
  return tracker
}

async function addKeptTracker(tools, phone, options) {
  const tracker = await addPairedTracker(tools, phone, { isConfigured: true, ...options })
  await phone.dispatch(keepTrackerSetup())
  return tracker
}

function addNearbyTrackers({ world }, phone) {
  return [
    [{}, -48],
    [{ isConfigured: true, name: 'Lena', shortName: 'Lena' }, -71],
    [{}, -92]
  ].map(([options, rssi]) => {
    const tracker = world.mesh.addTracker(options)
    phone.platform.ble.setRssi(tracker, rssi)
    return tracker
  })
}

async function captureWholePage({ capture, scroll }) {
  await capture('top')
  await scroll(520)
  await capture('middle')
  await scroll()
}

async function startSetup({ t, show, press }, phone) {
  await show(phone, 'TrackerSetup')
  await press(t('common:actions.next'))
  await press(t('common:actions.next'))
  await press(t('tracker:setup.start'))
}

const createBluetoothScene = (prepare) => async (tools) => {
  const { phone } = await addHiker(tools)
  prepare(phone.platform)
  await tools.show(phone, 'TrackerPairing')
}

const createLockedScene = (options) => async (tools) => {
  const { phone } = await addHiker(tools)
  await addPairedTracker(tools, phone, { isConfigured: true, ...options })
  await tools.show(phone, 'TrackerPairing')
  await tools.capture('choice')
  await tools.press(tools.t('tracker:choice.keep'))
  await tools.capture('tracker')
  await tools.open(phone, 'TrackerSetup')
}

const createReconnectionScene = (prepare) => async (tools) => {
  const { phone } = await addHiker(tools, { tracker: true })
  prepare(phone.platform, phone.tracker)
  phone.tracker.dropLink()
  await tools.show(phone, 'Tracker')
}

const createWarningScene = (options) => async (tools) => {
  const { phone, groupId } = await addHiker(tools)
  const channels = [getGroupChannel(phone, groupId)]
  await addKeptTracker(tools, phone, {
    primaryChannel: { ...PUBLIC_POSITIONS, positionPrecision: 0 },
    channels,
    ...options
  })
  await tools.show(phone, 'Tracker')
}

defineScenes({
  async 'pairing-scan'(tools) {
    const { world, t, show, press, capture, scroll } = tools
    const { phone } = await addHiker(tools)
    await show(phone, 'TrackerPairing')
    await capture('searching')
    await world.clock.advance(20 * SECOND_MS)
    await capture('nothing-found')
    addNearbyTrackers(tools, phone)
    await press(t('tracker:pairing.searchAgain'))
    await world.clock.advance(2 * SECOND_MS)
    await scroll(-Number.MAX_SAFE_INTEGER)
  },

  async 'pairing-connect'(tools) {
    const { world, t, show, press, capture } = tools
    const { phone } = await addHiker(tools)
    const [, tracker] = addNearbyTrackers(tools, phone)
    await show(phone, 'TrackerPairing')
    await world.clock.advance(2 * SECOND_MS)
    phone.platform.ble.setInRange(tracker, false)
    await press('Lena')
    await capture('pin')
    await world.clock.advance(16 * SECOND_MS)
    await capture('lost')
    phone.platform.ble.refuseNextPin()
    await press(t('tracker:signal.strong', { rssi: -48 }))
  },

  'pairing-permission': createBluetoothScene(({ permissions }) => permissions.setStatus('bluetooth', 'denied')),
  'pairing-blocked': createBluetoothScene(({ permissions }) => permissions.setStatus('bluetooth', 'blocked')),
  'pairing-bluetooth-off': createBluetoothScene(({ ble }) => ble.setState('off')),
  'pairing-location-off': createBluetoothScene(({ ble }) => switchLocationOff(ble)),
  'pairing-unsupported': createBluetoothScene(({ ble }) => ble.setState('unsupported')),

  async 'pairing-choice'(tools) {
    const { phone, groupId } = await addHiker(tools)
    await phone.dispatch(createGroup('Via Francigena 2027'))
    await addPairedTracker(tools, phone, {
      isConfigured: true,
      channels: [getGroupChannel(phone, groupId), ...createForeignChannels(1)]
    })
    await tools.show(phone, 'TrackerPairing')
    await tools.capture('top')
    await tools.scroll()
  },

  'locked-licensed': createLockedScene({ isLicensed: true }),
  'locked-managed': createLockedScene({ isManaged: true }),

  async setup(tools) {
    const { world, t, show, press, type, capture } = tools
    const { phone } = await addHiker(tools)
    await addPairedTracker(tools, phone)
    await show(phone, 'TrackerSetup')
    await capture('region')
    await press(t('tracker:setup.elsewhere'))
    await capture('region-picker')
    await press(t('common:actions.close'))
    await press(t('common:actions.next'))
    await capture('style')
    await press(t('common:actions.next'))
    await capture('name')
    await type(t('tracker:setup.nameLabel'), 'Maximiliane von Hohenzollern-Sigmaringen')
    await capture('name-too-long')
    await type(t('tracker:setup.nameLabel'), 'Giulia')
    await press(t('tracker:setup.start'))
    await capture('progress')
    await world.clock.advance(MINUTE_MS)
  },

  async 'setup-interrupted'(tools) {
    const { world, open, capture } = tools
    const { phone } = await addHiker(tools)
    const tracker = await addPairedTracker(tools, phone)
    await startSetup(tools, phone)
    tracker.powerOff()
    await world.clock.advance(3 * MINUTE_MS)
    await capture('failed')
    tracker.powerOn()
    await world.clock.advance(MINUTE_MS)
    await open(phone, 'Tracker')
  },

  async tracker(tools) {
    const { world, t, show, press, capture } = tools
    const { phone } = await addHiker(tools, { tracker: true })
    await world.createGroup(LONG_GROUP_NAME, [phone])
    for (const name of ['Lena', 'Marco', 'Rifugio Averau']) {
      world.mesh.addStranger({ name })
      await world.clock.advance(2 * MINUTE_MS)
    }
    await show(phone, 'Tracker')
    await captureWholePage(tools)
    await capture('bottom')
    await press(t('tracker:positions.row'))
    await capture('positions')
    await press(t('common:actions.close'))
    await press(t('tracker:unpair.open'))
  },

  async 'tracker-away'(tools) {
    const { show, capture } = tools
    const { phone } = await addHiker(tools, { tracker: true })
    phone.tracker.powerOff()
    await phone.dispatch(createGroup('Via Francigena 2027'))
    await show(phone, 'Tracker')
    await capture('searching')
    phone.platform.ble.setState('off')
  },

  'tracker-pin-needed': createReconnectionScene(({ ble }) => ble.refuseNextPin()),
  'tracker-stale-bond': createReconnectionScene(({ ble }, tracker) => ble.setStaleBond(tracker, true)),
  'tracker-permission': createReconnectionScene(({ permissions }) => permissions.setStatus('bluetooth', 'blocked')),
  'tracker-old-firmware': createWarningScene({ firmwareVersion: '2.6.11' }),
  'tracker-custom-frequency': createWarningScene({ config: { lora: { overrideFrequency: 869.1 } } }),

  async 'tracker-map-reporting'(tools) {
    const { phone } = await addHiker(tools, { tracker: true })
    enableMapReporting(phone.tracker)
    await tools.show(phone, 'Tracker')
  },

  async 'tracker-no-groups'({ world, language, show }) {
    await show(await world.addPhone({ name: 'Giulia', language, tracker: { battery: 12 } }), 'Tracker')
  },

  async 'tracker-kept'(tools) {
    const { t, show, open, press, capture } = tools
    const { phone, groupId } = await addHiker(tools)
    const leftGroupId = await phone.dispatch(createGroup('Sentiero Italia'))
    const channels = [{ ...getGroupChannel(phone, leftGroupId), positionPrecision: 32 }]
    await addKeptTracker(tools, phone, { primaryChannel: PUBLIC_POSITIONS, channels, battery: 101, hasGps: false })
    await tools.world.clock.runUntil(phone.dispatch(leaveGroup(leftGroupId)))
    await show(phone, 'Chat', { groupId })
    await capture('chat-notice')
    await open(phone, 'Tracker')
    await captureWholePage(tools)
    await press(t('tracker:removeChannel.label', { name: 'Sentiero Italia' }))
    await capture('remove-channel')
    await press(t('common:actions.cancel'))
    await press(t('tracker:channelStates.needsConfirmation'))
  },

  async 'tracker-full'(tools) {
    const { t, show, press, capture } = tools
    const { phone } = await addHiker(tools)
    await addKeptTracker(tools, phone, { channels: createForeignChannels(7) })
    await show(phone, 'Tracker')
    await press(t('tracker:channelStates.noFreeSlot'))
    await capture('choose')
    await press('Club2')
  },

  async 'tracker-mismatch'(tools) {
    const { world, show, open, capture, scroll } = tools
    const { phone, groupId } = await addHiker(tools, { tracker: true })
    const marco = await world.addPhone({ name: 'Marco' })
    await world.invite(groupId, phone, marco)
    await addKeptTracker(tools, marco, { preset: 'MEDIUM_FAST' })
    await world.clock.advance(MINUTE_MS)
    await show(phone, 'GroupInfo', { groupId })
    await capture('group-info')
    await open(phone, 'Tracker')
    await scroll(200)
  },

  async 'radio-channel'(tools) {
    const { phone, groupId } = await addHiker(tools, { tracker: true })
    await tools.show(phone, 'RadioChannel', { groupId })
    await tools.capture('top')
    await tools.scroll()
  }
})
