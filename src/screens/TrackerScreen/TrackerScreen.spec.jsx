import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { enableMapReporting } from '../../../test/support/trackerStates'
import { createForeignChannels, getChannelNames, getGroupChannel } from '../../../test/tracker/support'
import { keepTrackerSetup, pairTracker, selectTracker } from '../../store/tracker'
import { MINUTE_MS } from '../../tools/durations'

let world
let phone
let groupId

beforeEach(async () => {
  world = createScreenWorld()
  phone = await world.addPhone({ name: 'Giulia' })
  groupId = await world.createGroup('Via Test', [phone])
})

async function keepTracker(owner, options) {
  const tracker = world.mesh.addTracker({ isConfigured: true, ...options })
  await world.clock.runUntil(owner.dispatch(pairTracker(tracker.bleId)))
  await owner.dispatch(keepTrackerSetup())
  return tracker
}

test('the notice in the chat leads to a confirmation, and only then is the channel written', async () => {
  const tracker = await keepTracker(phone)
  await world.show(phone, 'Chat', { groupId })

  await world.press(/^No radio for this group/)
  await world.press(/^Via Test\. Add its channel/)
  expect(tracker.adminWrites).toEqual([])
  await world.press('Add channel')

  expect(tracker.channels[1]).toMatchObject(getGroupChannel(phone, groupId))
  expect(screen.getByText('Its channel is on your tracker')).toBeOnTheScreen()
})

test('a full tracker asks which channel to replace', async () => {
  const tracker = await keepTracker(phone, { channels: createForeignChannels(7) })
  await world.show(phone, 'Tracker')

  await world.press(/^Via Test\. Your tracker is full/)
  await world.press('Club2')
  await world.press('Replace channel')

  expect(getChannelNames(tracker).slice(1, 4)).toEqual(['Club1', getGroupChannel(phone, groupId).name, 'Club3'])
})

test('a public position is pointed out, and choosing nobody turns it off', async () => {
  const tracker = await keepTracker(phone, {
    primaryChannel: { name: '', psk: Uint8Array.of(1), positionPrecision: 13 }
  })
  await world.show(phone, 'Tracker')
  expect(screen.getByText('Its position is public')).toBeOnTheScreen()

  await world.press(/^Who sees your tracker/)
  await world.press('Save on tracker')

  expect(tracker.channels[0].positionPrecision).toBe(0)
  expect(screen.queryByText('Its position is public')).toBeNull()
})

test('a member on another preset is named', async () => {
  await world.addTracker(phone)
  const marco = await world.addPhone({ name: 'Marco' })
  await world.invite(groupId, phone, marco)
  await keepTracker(marco, { preset: 'MEDIUM_FAST' })
  await world.clock.advance(MINUTE_MS)

  await world.show(phone, 'Tracker')

  expect(screen.getByText('Marco uses MediumFast and cannot hear your tracker.')).toBeOnTheScreen()
})

test('unpairing needs a confirmation and closes the screen', async () => {
  await world.addTracker(phone)
  await world.show(phone, 'Tracker')

  await world.press('Unpair tracker')
  expect(phone.select(selectTracker)).not.toBeNull()
  await world.press('Unpair')

  expect(phone.select(selectTracker)).toBeNull()
  expect(screen.getByRole('button', { name: 'Create group' })).toBeOnTheScreen()
})

test('firmware that cannot send positions to a group is pointed out', async () => {
  await keepTracker(phone, { firmwareVersion: '2.6.11' })

  await world.show(phone, 'Tracker')

  expect(screen.getByText('Update the firmware')).toBeOnTheScreen()
})

test('reporting to a public map is pointed out', async () => {
  enableMapReporting(await keepTracker(phone))

  await world.show(phone, 'Tracker')

  expect(screen.getByText(/This tracker reports to a public online map/)).toBeOnTheScreen()
})

test('a custom frequency is pointed out', async () => {
  await keepTracker(phone, { config: { lora: { overrideFrequency: 869.1 } } })

  await world.show(phone, 'Tracker')

  expect(screen.getByText('Custom radio frequency')).toBeOnTheScreen()
})

describe('a failed reconnection', () => {
  async function showAfterLinkLoss() {
    phone.tracker.dropLink()
    await world.show(phone, 'Tracker')
  }

  beforeEach(() => world.addTracker(phone))

  test('asks for the PIN when it was refused', async () => {
    phone.platform.ble.refuseNextPin()

    await showAfterLinkLoss()

    expect(screen.getByText('PIN needed')).toBeOnTheScreen()
  })

  test('is retried by "Connect now"', async () => {
    phone.platform.ble.refuseNextPin()
    await showAfterLinkLoss()

    await world.press('Connect now')

    expect(screen.getByText('Connected')).toBeOnTheScreen()
  })

  test('says how to replace a stale bond', async () => {
    phone.platform.ble.setStaleBond(phone.tracker, true)

    await showAfterLinkLoss()

    expect(screen.getByText(/Remove the tracker in your phone’s Bluetooth settings/)).toBeOnTheScreen()
  })

  test('links to the settings when the permission was revoked', async () => {
    phone.platform.permissions.setStatus('bluetooth', 'blocked')
    await showAfterLinkLoss()

    await world.press('Open settings')

    expect(phone.platform.permissions.settingsOpenCount).toBe(1)
  })
})
