import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { selectProfile } from '../../store/profile'

const NAME_LABEL = 'What does your group call you?'

let world
let phone

beforeEach(async () => {
  world = createScreenWorld()
  phone = await world.addPhone({ hasInternet: false })
  phone.platform.permissions.setStatus('location', 'denied')
  await world.show(phone)
})

async function submitName(name) {
  await world.type(NAME_LABEL, name)
  await world.press('Continue')
}

test('onboarding works with no connection, and statistics default to No', async () => {
  await submitName('  Giulia ')
  await world.press('Get started')

  expect(screen.getByText('No groups yet')).toBeOnTheScreen()
  expect(phone.select(selectProfile)).toMatchObject({ displayName: 'Giulia', statsConsent: false })
})

test('answering Yes stores the consent', async () => {
  await submitName('Giulia')
  await world.press('Yes', 'radio')
  await world.press('Get started')

  expect(phone.select(selectProfile).statsConsent).toBe(true)
})

test('choosing a language translates the screen at once', async () => {
  await world.press('Italiano', 'radio')

  expect(screen.getByRole('button', { name: 'Continua' })).toBeOnTheScreen()
})

test('case 6: a name of only spaces gets a message that names the cause', async () => {
  await submitName('   ')

  expect(screen.getByText('Enter a name. It cannot be only spaces.')).toBeOnTheScreen()
})

test('case 6: a name of 24 emoji is accepted', async () => {
  await submitName('🧗‍♀️'.repeat(24))

  expect(screen.getByText('Before you set off')).toBeOnTheScreen()
})

test('a name above the limit is reported while typing, and is not cut', async () => {
  await world.type(NAME_LABEL, 'a'.repeat(25))

  expect(screen.getByText('Use 24 characters or fewer.')).toBeOnTheScreen()
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('a'.repeat(25))
})

test('the system prompt appears only after a tap on Allow', async () => {
  await submitName('Giulia')
  expect(phone.platform.permissions.requestedNames).toEqual([])

  await world.press('Allow location')

  expect(phone.platform.permissions.requestedNames).toEqual(['location'])
})

test('finishing asks for a permission whose card was skipped', async () => {
  await submitName('Giulia')

  await world.press('Get started')

  expect(phone.platform.permissions.requestedNames).toEqual(['location'])
})

test('finishing does not repeat a prompt that the user refused', async () => {
  phone.platform.permissions.setPromptAnswer('location', 'denied')
  await submitName('Giulia')
  await world.press('Allow location')

  await world.press('Get started')

  expect(phone.platform.permissions.requestedNames).toEqual(['location'])
})

test('a blocked permission states the consequence and links to the system settings', async () => {
  phone.platform.permissions.setPromptAnswer('location', 'blocked')
  await submitName('Giulia')
  await world.press('Allow location')
  await world.press('Open settings')

  expect(screen.getByText(/An SOS would go out without your position/)).toBeOnTheScreen()
  expect(phone.platform.permissions.settingsOpenCount).toBe(1)
})
