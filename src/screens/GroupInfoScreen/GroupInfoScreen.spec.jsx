import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { selectGroup, selectGroups } from '../../store/groups'
import { startSos } from '../../store/sos'
import { HOUR_MS, MINUTE_MS } from '../../tools/durations'

let world
let giulia
let groupId

beforeEach(async () => {
  world = createScreenWorld()
  giulia = await world.addPhone({ name: 'Giulia' })
  groupId = await world.createGroup('Alta Via 1', [giulia, await world.addPhone({ name: 'Marco' })])
  await world.show(giulia, 'Chat', { groupId })
  await world.open(giulia, 'GroupInfo', { groupId })
})

test('it lists the members, the user included', () => {
  expect(screen.getByText('2 members')).toBeOnTheScreen()
  expect(screen.getByText('Marco')).toBeOnTheScreen()
})

test('a mute of one hour ends by itself', async () => {
  await world.press(/Notifications/)
  await world.press('Mute for 1 hour')
  expect(screen.getByText(/^Muted until/)).toBeOnTheScreen()

  await world.advance(HOUR_MS + MINUTE_MS)

  expect(screen.queryByText(/^Muted/)).toBeNull()
})

test('a muted group can be unmuted', async () => {
  await world.press(/Notifications/)
  await world.press('Mute until I turn them on')

  await world.press(/Notifications/)
  await world.press('Turn notifications on')

  expect(giulia.select(selectGroup, groupId).mutedUntil).toBeNull()
})

test('leaving returns to the chat list', async () => {
  await world.press('Leave group')
  await world.press('Leave group')
  await world.advance(MINUTE_MS)

  expect(screen.getByText('No groups yet')).toBeOnTheScreen()
})

test('"Stay" keeps the group', async () => {
  await world.press('Leave group')
  await world.press('Stay')

  expect(giulia.select(selectGroups)).toHaveLength(1)
})

test('with no route, the user is told that the group will not know', async () => {
  await world.run(() => giulia.setInternet(false))

  await world.press('Leave group')

  expect(screen.getByText('No connection. The group will not know that you left.')).toBeOnTheScreen()
})

test('a departure that no radio node heard is reported', async () => {
  await world.run(() => giulia.setInternet(false))
  await world.run(() => world.addTracker(giulia))
  world.mesh.setInRange(giulia.tracker, false)

  await world.press('Leave group')
  await world.press('Leave group')
  await world.advance(MINUTE_MS)

  expect(screen.getByText(/The group could not be told/)).toBeOnTheScreen()
})

test('during an SOS, the user is told that leaving cancels it', async () => {
  await world.run(() => giulia.dispatch(startSos(groupId)))

  await world.press('Leave group')

  expect(screen.getByText('This also cancels your SOS.')).toBeOnTheScreen()
})
