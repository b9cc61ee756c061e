import { createWorld } from '../../dev/world'
import { createGroup, selectGroup } from '../../src/store/groups'
import { keepTrackerSetup, pairTracker, selectIsTrackerConnected, setUpTracker } from '../../src/store/tracker'
import { MINUTE_MS } from '../../src/tools/durations'

export const FIRMWARE_VERSIONS = ['2.7.26', '2.8.0', '2.8.4']
export const ANSWERS = { region: 'EU_868', style: 'walking', name: 'Giulia' }

/** `count` private channels of another app, named Club1, Club2 and so on. */
export const createForeignChannels = (count) =>
  Array.from({ length: count }, (_, index) => ({ name: `Club${index + 1}`, psk: new Uint8Array(32).fill(index + 1) }))

export const getChannelNames = (tracker) => tracker.channels.map((channel) => channel?.name ?? null)

export const getGroupChannel = (phone, groupId) => ({
  name: phone.select(selectGroup, groupId).radioChannelName,
  psk: phone.dispatch((dispatch, getState, { keyring }) => keyring.getGroupKeys(groupId).psk)
})

/** A phone without internet that has created "Via Test" and paired a tracker. `getOptions` receives the group's channel. */
export async function createPairedPhone(getOptions = () => ({})) {
  const world = createWorld()
  const { clock } = world
  const phone = await world.addPhone({ name: 'Giulia', hasInternet: false })
  const groupId = await phone.dispatch(createGroup('Via Test'))
  const channel = getGroupChannel(phone, groupId)
  const tracker = world.mesh.addTracker(getOptions(channel))
  phone.tracker = tracker

  /** Dispatches `thunk`, waits for it, and lets the channel writes that it causes finish. */
  async function run(thunk) {
    const result = await clock.runUntil(phone.dispatch(thunk), 10 * MINUTE_MS)
    await clock.advance(0)
    return result
  }
  const waitUntilConnected = async () => {
    await clock.runUntil(() => phone.select(selectIsTrackerConnected), 10 * MINUTE_MS)
    await clock.advance(0)
  }

  await run(pairTracker(tracker.bleId))
  return { world, clock, phone, ble: phone.platform.ble, tracker, groupId, channel, run, waitUntilConnected }
}

export async function createSetUpPhone(getOptions) {
  const fixture = await createPairedPhone(getOptions)
  await fixture.run(setUpTracker(ANSWERS))
  return fixture
}

export async function createKeptPhone(getOptions = () => ({})) {
  const fixture = await createPairedPhone((channel) => ({ isConfigured: true, ...getOptions(channel) }))
  await fixture.run(keepTrackerSetup())
  return fixture
}
