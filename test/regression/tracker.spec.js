import { sendText } from '../../src/store/outbox'
import {
  addGroupChannel,
  selectGroupChannelState,
  selectTracker,
  selectTrackerChannels,
  selectTrackerStatus,
  setUpTracker
} from '../../src/store/tracker'
import { HOUR_MS, MINUTE_MS } from '../../src/tools/durations'
import {
  ANSWERS,
  createForeignChannels,
  createKeptPhone,
  createPairedPhone,
  createSetUpPhone,
  FIRMWARE_VERSIONS,
  getChannelNames
} from '../tracker/support'

describe.each(FIRMWARE_VERSIONS)('firmware %s', (firmwareVersion) => {
  const withChannels = (count) => () => ({
    firmwareVersion,
    isConfigured: true,
    channels: createForeignChannels(count)
  })

  test('case 12: a tracker with three channels gets the group channel in a free slot only', async () => {
    const { tracker, groupId, channel, run } = await createKeptPhone(withChannels(2))

    await run(addGroupChannel(groupId))

    expect(tracker.adminWrites).toMatchObject([{ type: 'setChannel', value: { index: 3 } }])
    expect(getChannelNames(tracker).slice(0, 5)).toEqual(['', 'Club1', 'Club2', channel.name, null])
  })

  test('case 12: setup replaces nothing on a full tracker, and the app asks', async () => {
    const { phone, tracker, groupId } = await createSetUpPhone(withChannels(7))

    expect(tracker.channels.slice(1)).toMatchObject(createForeignChannels(7))
    expect(phone.select(selectGroupChannelState, groupId)).toBe('noFreeSlot')
  })

  test('case 12: on a full tracker only the channel that the user chose is replaced', async () => {
    const { phone, tracker, groupId, channel, run } = await createKeptPhone(withChannels(7))
    const club4 = phone.select(selectTrackerChannels).find(({ name }) => name === 'Club4')

    await run(addGroupChannel(groupId, club4.id))

    expect(getChannelNames(tracker)).toEqual(['', 'Club1', 'Club2', 'Club3', channel.name, 'Club5', 'Club6', 'Club7'])
  })

  test('case 13: after another app swapped the slots, the group sends on its own channel', async () => {
    const { world, clock, tracker, groupId, channel, run } = await createSetUpPhone(() => ({ firmwareVersion }))

    tracker.swapChannels(0, 1)
    await run(sendText(groupId, 'Ci siamo'))
    await clock.advance(5 * MINUTE_MS)

    const groupTraffic = world.mesh.transmissions.filter(({ port }) => port === 'text' || port === 'private')
    expect(groupTraffic.map(({ port }) => port)).toContain('text')
    expect(new Set(groupTraffic.map(({ channelName }) => channelName))).toEqual(new Set([channel.name]))
  })

  test('case 13: after the swap, a public text in the former group slot stays out of the chat', async () => {
    const { world, clock, phone, tracker, groupId, channel } = await createSetUpPhone(() => ({ firmwareVersion }))
    const companion = world.mesh.addCompanion({ name: 'Hans' })
    companion.joinChannel(channel)

    tracker.swapChannels(0, 1)
    companion.sendPublicText('For everyone')
    await clock.advance(MINUTE_MS)
    companion.sendText('For the group')
    await clock.advance(MINUTE_MS)

    expect(await phone.readBodies(groupId)).toEqual(['For the group'])
  })

  test('case 15: setup turns off public positions and the MQTT uplink of the group channel', async () => {
    const { tracker } = await createSetUpPhone((channel) => ({
      firmwareVersion,
      isConfigured: true,
      primaryChannel: { name: '', psk: Uint8Array.of(1), positionPrecision: 13 },
      channels: [{ ...channel, uplinkEnabled: true }]
    }))

    expect(tracker.channels.slice(0, 2)).toMatchObject([
      { positionPrecision: 0 },
      { positionPrecision: 32, uplinkEnabled: false }
    ])
  })

  test.each([
    ['a precision on the public channel', 0, (settings) => (settings.moduleSettings.positionPrecision = 13)],
    ['the uplink on the group channel', 1, (settings) => (settings.uplinkEnabled = true)]
  ])('case 15: setup reports failure when it reads back %s', async (_, index, alterSettings) => {
    const { phone, tracker, run } = await createPairedPhone(() => ({
      firmwareVersion,
      isConfigured: true,
      primaryChannel: { name: '', psk: Uint8Array.of(1), positionPrecision: 13 }
    }))
    tracker.interceptAdmin((write) => {
      if (write.type === 'setChannel' && write.value.index === index) alterSettings(write.value.settings)
      return write
    })

    await expect(run(setUpTracker(ANSWERS))).rejects.toMatchObject({ reason: 'notApplied' })
    expect(phone.select(selectTracker)).toMatchObject({ setupStatus: 'incomplete', configuredByApp: false })
  })

  test('case 16: eight hours with the tracker off cost one pending connect, no scan and no GPS', async () => {
    const { clock, phone, ble, tracker } = await createSetUpPhone(() => ({ firmwareVersion, hasGps: false }))
    const { location } = phone.platform
    const { connectCount } = ble.counters
    const { fixRequestCount } = location

    tracker.powerOff()
    await clock.advance(8 * HOUR_MS)

    expect(ble.counters).toMatchObject({ connectCount: connectCount + 1, scanCount: 0 })
    expect(location.fixRequestCount).toBe(fixRequestCount)
    expect(location.getWatchModes()).toEqual([])
  })

  test('case 16: failing reconnects back off to one in five minutes, and then recover', async () => {
    const { clock, phone, ble, tracker } = await createSetUpPhone(() => ({ firmwareVersion }))
    ble.setStaleBond(tracker, true)
    tracker.dropLink()
    await clock.advance(7 * HOUR_MS)
    const { connectCount } = ble.counters

    await clock.advance(HOUR_MS)
    expect(ble.counters.connectCount - connectCount).toBe(12)

    ble.setStaleBond(tracker, false)
    await clock.advance(5 * MINUTE_MS)
    expect(phone.select(selectTrackerStatus)).toBe('connected')
  })
})
