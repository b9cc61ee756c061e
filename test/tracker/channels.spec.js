import { deleteAllData } from '../../src/store/app'
import { createGroup, leaveGroup } from '../../src/store/groups'
import {
  addGroupChannel,
  choosePositionChannel,
  getRadioChannelUrl,
  removeChannel,
  selectGroupChannelState,
  selectPositionChannel,
  selectTrackerChannels,
  unpairTracker
} from '../../src/store/tracker'
import { toBase64url, toHex } from '../../src/tools/bytes'
import { MINUTE_MS } from '../../src/tools/durations'
import { createForeignChannels, createKeptPhone, createSetUpPhone, FIRMWARE_VERSIONS, getChannelNames } from './support'

const getSharingIndexes = (tracker) =>
  tracker.channels.flatMap((channel, index) => (channel?.positionPrecision ? [index] : []))

describe.each(FIRMWARE_VERSIONS)('after a setup on firmware %s', (firmwareVersion) => {
  const createFixture = (options) => createSetUpPhone(() => ({ firmwareVersion, ...options }))

  test('a new group gets a channel, and the positions stay with the first', async () => {
    const { phone, tracker, run } = await createFixture()
    const groupId = await run(createGroup('Alta Via 1'))

    expect(phone.select(selectGroupChannelState, groupId)).toBe('ready')
    expect(getSharingIndexes(tracker)).toEqual([1])
  })

  test('a group created while the tracker is away gets its channel at the next connection', async () => {
    const { phone, tracker, run, waitUntilConnected } = await createFixture()
    tracker.powerOff()
    const groupId = await run(createGroup('Alta Via 1'))
    expect(phone.select(selectGroupChannelState, groupId)).toBe('pending')

    tracker.powerOn()
    await waitUntilConnected()

    expect(phone.select(selectGroupChannelState, groupId)).toBe('ready')
  })

  test('leaving clears the slot and does not redirect the positions to another group', async () => {
    const { tracker, groupId, run } = await createFixture()
    await run(createGroup('Alta Via 1'))

    await run(leaveGroup(groupId))

    expect(tracker.channels[1]).toBeNull()
    expect(getSharingIndexes(tracker)).toEqual([])
  })

  test('a group left while the tracker is away is cleared at the next connection, across a restart', async () => {
    const { phone, tracker, groupId, run, waitUntilConnected } = await createFixture()
    tracker.powerOff()
    await run(leaveGroup(groupId))

    await phone.restart()
    tracker.powerOn()
    await waitUntilConnected()

    expect(tracker.channels[1]).toBeNull()
  })

  test.each([
    ['deleting all data', deleteAllData],
    ['unpairing', unpairTracker]
  ])('%s clears the group channels and keeps the others', async (_, createThunk) => {
    const { tracker, run } = await createFixture({ isConfigured: true, channels: createForeignChannels(1) })

    await run(createThunk())

    expect(getChannelNames(tracker).filter(Boolean)).toEqual(['Club1'])
    expect(tracker.isConnected()).toBe(false)
  })

  test('choosing another group moves the positions to it alone', async () => {
    const { phone, tracker, run } = await createFixture()
    const groupId = await run(createGroup('Alta Via 1'))

    await run(choosePositionChannel(phone.select(selectTrackerChannels).at(-1).id))

    expect(getSharingIndexes(tracker)).toEqual([2])
    expect(phone.select(selectPositionChannel).groupId).toBe(groupId)
  })
})

test('after choosing nobody, a new group gets no positions', async () => {
  const { tracker, run } = await createSetUpPhone()
  await run(choosePositionChannel(null))

  await run(createGroup('Alta Via 1'))

  expect(getSharingIndexes(tracker)).toEqual([])
})

test('a group without a slot takes the one that leaving frees, once the departure has settled', async () => {
  const { clock, phone, groupId, run } = await createSetUpPhone(() => ({
    isConfigured: true,
    channels: createForeignChannels(6)
  }))
  const waitingGroupId = await run(createGroup('Alta Via 1'))
  expect(phone.select(selectGroupChannelState, waitingGroupId)).toBe('noFreeSlot')

  await run(leaveGroup(groupId))
  await clock.advance(MINUTE_MS)

  expect(phone.select(selectGroupChannelState, waitingGroupId)).toBe('ready')
})

test('a channel write that does not apply is shown, and retried later', async () => {
  const { clock, phone, tracker, run } = await createSetUpPhone()
  tracker.interceptAdmin((write) => (write.type === 'setChannel' ? null : write))
  const groupId = await run(createGroup('Alta Via 1'))
  expect(phone.select(selectGroupChannelState, groupId)).toBe('failed')

  tracker.interceptAdmin((write) => write)
  await clock.advance(15 * MINUTE_MS)

  expect(phone.select(selectGroupChannelState, groupId)).toBe('ready')
})

test('the store holds no PSK', async () => {
  const { phone, channel } = await createSetUpPhone()
  const stateJson = JSON.stringify(phone.select((state) => state.tracker))

  const encodings = [toHex(channel.psk), toBase64url(channel.psk), JSON.stringify(channel.psk)]
  expect(encodings.filter((encoding) => stateJson.includes(encoding))).toEqual([])
})

test('the link for other apps gives a companion the channel, without position sharing', async () => {
  const { world, phone, groupId, channel } = await createSetUpPhone()
  const companion = world.mesh.addCompanion({ name: 'Hans' })

  companion.joinFromUrl(phone.dispatch(getRadioChannelUrl(groupId, { region: 'EU_868', preset: 'LONG_FAST' })))

  expect(companion.channels[1]).toMatchObject({ ...channel, positionPrecision: 0 })
})

describe('a kept setup', () => {
  test('recognizes a group channel that the tracker already has', async () => {
    const { phone, groupId } = await createKeptPhone((channel) => ({ channels: [null, channel] }))
    expect(phone.select(selectGroupChannelState, groupId)).toBe('ready')
  })

  test('does not mistake a channel with the same name and another PSK for the group', async () => {
    const { phone, groupId } = await createKeptPhone(({ name }) => ({ channels: [{ name, psk: new Uint8Array(32) }] }))
    expect(phone.select(selectGroupChannelState, groupId)).toBe('needsConfirmation')
  })

  test('loses a channel that the user confirmed when the user leaves that group', async () => {
    const { tracker, groupId, run } = await createKeptPhone()
    await run(addGroupChannel(groupId))

    await run(leaveGroup(groupId))

    expect(tracker.channels[1]).toBeNull()
  })

  test('keeps a channel that it already had after a leave, until the user removes it', async () => {
    const { phone, tracker, groupId, run } = await createKeptPhone((channel) => ({ channels: [channel] }))
    await run(leaveGroup(groupId))
    expect(tracker.adminWrites).toEqual([])

    await run(removeChannel(phone.select(selectTrackerChannels).find(({ isLeft }) => isLeft).id))

    expect(tracker.channels[1]).toBeNull()
  })

  test('never gets a group channel in licensed mode', async () => {
    const { tracker, groupId, run } = await createKeptPhone(() => ({ isLicensed: true }))

    await expect(run(addGroupChannel(groupId))).rejects.toMatchObject({ reason: 'licensed' })
    expect(tracker.adminWrites).toEqual([])
  })
})
