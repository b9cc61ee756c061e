import { fireEvent, screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { selectGroups } from '../../store/groups'

let world
let phone

beforeEach(async () => {
  world = createScreenWorld()
  phone = await world.addPhone({ name: 'Giulia', hasInternet: false })
  await world.show(phone, 'CreateGroup')
})

test('creating a group with no connection opens its invite', async () => {
  await world.type('Group name', 'Via Test')
  await world.press('Create group')

  expect(screen.getByRole('img', { name: 'Invite QR code for Via Test' })).toBeOnTheScreen()
})

test('a double tap creates one group', async () => {
  await world.type('Group name', 'Via Test')
  const button = screen.getByRole('button', { name: 'Create group' })

  await world.run(() => {
    fireEvent.press(button)
    fireEvent.press(button)
  })

  expect(phone.select(selectGroups)).toHaveLength(1)
})

test('an empty name gets a message', async () => {
  await world.press('Create group')

  expect(screen.getByText(/Enter a name for the group/)).toBeOnTheScreen()
})

test('a failed save is reported and keeps the name', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {})
  phone.platform.disk.isFull = true

  await world.type('Group name', 'Via Test')
  await world.press('Create group')

  expect(screen.getByText(/Could not save/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Via Test')
  consoleWarn.mockRestore()
})

test('going back with no name asks nothing', async () => {
  await world.press('Back')

  expect(screen.getByText('No groups yet')).toBeOnTheScreen()
})

test('going back with a name asks first, and "Keep editing" keeps it', async () => {
  await world.type('Group name', 'Via Test')

  await world.press('Back')
  await world.press('Keep editing')

  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Via Test')
})

test('"Discard" closes the screen', async () => {
  await world.type('Group name', 'Via Test')

  await world.press('Back')
  await world.press('Discard')

  expect(screen.getByText('No groups yet')).toBeOnTheScreen()
})
