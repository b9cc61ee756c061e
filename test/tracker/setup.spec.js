import { Config } from '@meshtastic/protobufs'

import { parseInvite } from '../../src/protocol/invite'
import { getInviteLink, joinGroup } from '../../src/store/groups'
import {
  selectIsRadioReady,
  selectNeedsPhonePosition,
  selectNeedsSetup,
  selectSetupStep,
  selectTracker,
  setUpTracker,
  unpairTracker
} from '../../src/store/tracker'
import { MINUTE_MS } from '../../src/tools/durations'
import {
  ANSWERS,
  createForeignChannels,
  createKeptPhone,
  createPairedPhone,
  createSetUpPhone,
  FIRMWARE_VERSIONS,
  getChannelNames
} from './support'

const { Config_DeviceConfig_Role: Role, Config_LoRaConfig_RegionCode: Region } = Config

async function expectSavedSetup({ tracker, channel, clock }) {
  tracker.reboot()
  await clock.advance(MINUTE_MS)
  expect(tracker.config.lora.region).toBe(Region.EU_868)
  expect(getChannelNames(tracker).filter(Boolean)).toEqual([channel.name])
  expect(tracker.owner.longName).toBe('Giulia')
}

describe.each(FIRMWARE_VERSIONS)('firmware %s', (firmwareVersion) => {
  const getOptions = () => ({ firmwareVersion })

  test.each([1, 2, 3, 4, 5, 6])('a setup whose link drops after write %i can run again', async (writeCount) => {
    const fixture = await createPairedPhone(getOptions)
    fixture.tracker.dropLinkAfterAdminWrites(writeCount)

    await expect(fixture.run(setUpTracker(ANSWERS))).rejects.toMatchObject({ reason: 'disconnected' })
    await fixture.waitUntilConnected()
    expect(fixture.phone.select(selectNeedsSetup)).toBe(true)

    await fixture.run(setUpTracker(ANSWERS))
    await expectSavedSetup(fixture)
  })

  test('a setup that the app did not live to verify still counts as incomplete', async () => {
    const { clock, phone, waitUntilConnected } = await createPairedPhone(getOptions)
    phone.dispatch(setUpTracker(ANSWERS))
    await clock.runUntil(() => phone.select(selectSetupStep) === 'restart')

    await phone.restart()
    await waitUntilConnected()

    expect(phone.select(selectTracker).setupStatus).toBe('incomplete')
  })

  test('a commit that the tracker ignores is a failure, although its unsaved settings read back', async () => {
    const { tracker, run } = await createPairedPhone(getOptions)
    tracker.interceptAdmin((write) => (write.type === 'commitEditSettings' ? null : write))

    await expect(run(setUpTracker(ANSWERS))).rejects.toMatchObject({ reason: 'notApplied' })
  })

  test('a tracker that does not come back after the reboot is a failure', async () => {
    const { clock, phone, tracker } = await createPairedPhone(getOptions)
    const setup = phone.dispatch(setUpTracker(ANSWERS))
    await clock.runUntil(() => phone.select(selectSetupStep) === 'restart')

    tracker.powerOff()

    await expect(clock.runUntil(setup, 3 * MINUTE_MS)).rejects.toMatchObject({ reason: 'disconnected' })
  })

  test('a sleeping TRACKER becomes a CLIENT that keeps its pin settings', async () => {
    const config = {
      device: { role: Role.TRACKER, buzzerGpio: 25 },
      power: { isPowerSaving: true },
      position: { rxGpio: 34 }
    }
    const { tracker } = await createSetUpPhone(() => ({ firmwareVersion, isConfigured: true, config }))

    expect(tracker.config).toMatchObject({
      device: { role: Role.CLIENT, buzzerGpio: 25 },
      power: { isPowerSaving: false },
      position: { rxGpio: 34 }
    })
  })

  test.each([
    ['licensed', { isLicensed: true }],
    ['managed', { isManaged: true }]
  ])('a %s tracker is refused before any write', async (reason, options) => {
    const { phone, tracker, run } = await createKeptPhone(() => ({ firmwareVersion, ...options }))

    await expect(run(setUpTracker(ANSWERS))).rejects.toMatchObject({ reason })
    expect(tracker.adminWrites).toEqual([])
    expect(phone.select(selectTracker).setupStatus).toBe('kept')
  })
})

test('a factory-fresh tracker is connected but is no radio route', async () => {
  const { phone } = await createPairedPhone()
  expect(phone.select(selectIsRadioReady)).toBe(false)
})

test('cycling shortens the position interval and keeps the preset', async () => {
  const { phone, run } = await createSetUpPhone()
  expect(phone.select(selectTracker)).toMatchObject({ positionIntervalMs: 15 * MINUTE_MS, preset: 'LONG_FAST' })

  await run(setUpTracker({ ...ANSWERS, style: 'cycling' }))

  expect(phone.select(selectTracker)).toMatchObject({ positionIntervalMs: 5 * MINUTE_MS, preset: 'LONG_FAST' })
})

test('setup adopts the preset that an invite names', async () => {
  const inviter = await createKeptPhone((channel) => ({ preset: 'MEDIUM_FAST', channels: [channel] }))
  const { invite } = parseInvite(inviter.phone.dispatch(getInviteLink(inviter.groupId)))
  const guest = await inviter.world.addPhone({ name: 'Marco', hasInternet: false })
  await guest.dispatch(joinGroup(invite))

  await inviter.world.addTracker(guest)

  expect(guest.select(selectTracker).preset).toBe('MEDIUM_FAST')
})

test('where the primary name selects the frequency, a named primary moves to a free slot with its key', async () => {
  const [primaryChannel] = createForeignChannels(1)
  const { phone, tracker, run } = await createKeptPhone(() => ({ region: 'US', primaryChannel }))
  expect(phone.select(selectTracker).hasDefaultFrequency).toBe(false)

  await run(setUpTracker({ ...ANSWERS, region: 'US' }))

  expect(tracker.channels.slice(0, 2)).toMatchObject([{ name: '' }, primaryChannel])
  expect(phone.select(selectTracker).hasDefaultFrequency).toBe(true)
})

test('a tracker without GPS needs the phone position after a setup', async () => {
  const { phone } = await createSetUpPhone(() => ({ hasGps: false }))
  expect(phone.select(selectNeedsPhonePosition)).toBe(true)
})

test('unpairing during the reboot ends the setup and leaves the tracker disconnected', async () => {
  const { clock, phone, tracker, run } = await createPairedPhone()
  const setup = phone.dispatch(setUpTracker(ANSWERS)).catch((error) => error)
  await clock.runUntil(() => phone.select(selectSetupStep) === 'restart')

  await run(unpairTracker())
  await clock.runUntil(setup)
  await clock.advance(MINUTE_MS)

  expect(phone.select(selectTracker)).toBeNull()
  expect(tracker.isConnected()).toBe(false)
})
