import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { createGroup, selectGroups } from '../../store/groups'
import { selectProfile } from '../../store/profile'
import { selectTracker } from '../../store/tracker'
import { MINUTE_MS } from '../../tools/durations'

let world
let phone

beforeEach(async () => {
  world = createScreenWorld()
  phone = await world.addPhone({ name: 'Giulia' })
  await phone.dispatch(createGroup('Alta Via 1'))
  await phone.dispatch(createGroup('Via degli Dei'))
})

const showSettings = () => world.show(phone, 'Settings')

test('a new display name shows in its row', async () => {
  await showSettings()

  await world.press(/Display name/)
  await world.type('What does your group call you?', 'Giulia B.')
  await world.press('Save')

  expect(screen.getByRole('button', { name: 'Display name' })).toHaveTextContent(/Giulia B\./)
})

test('closing the name sheet after an edit asks first, and "Keep editing" restores the text', async () => {
  await showSettings()
  await world.press(/Display name/)
  await world.type('What does your group call you?', 'Giulia B.')

  await world.press('Close')
  await world.press('Keep editing')

  expect(screen.getByLabelText('What does your group call you?')).toHaveDisplayValue('Giulia B.')
})

test('a discarded name does not return when the sheet opens again', async () => {
  await showSettings()
  await world.press(/Display name/)
  await world.type('What does your group call you?', 'Giulia B.')

  await world.press('Close')
  await world.press('Discard')
  await world.press(/Display name/)

  expect(screen.getByLabelText('What does your group call you?')).toHaveDisplayValue('Giulia')
})

test('a new language applies at once', async () => {
  await showSettings()

  await world.press(/Language/)
  await world.press('Deutsch', 'radio')

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen()
})

test('the switch changes the statistics consent', async () => {
  await showSettings()

  await world.press(/Usage statistics/, 'switch')

  expect(screen.getByRole('switch')).toBeChecked()
  expect(phone.select(selectProfile).statsConsent).toBe(true)
})

test('only the chosen group is left', async () => {
  await showSettings()

  await world.press('Leave a group')
  await world.press('Via degli Dei')
  await world.press('Leave group')
  await world.advance(MINUTE_MS)

  expect(phone.select(selectGroups)).toMatchObject([{ name: 'Alta Via 1' }])
})

test('the tracker can be unpaired', async () => {
  await world.addTracker(phone)
  await showSettings()

  await world.press(/^Unpair/)
  await world.press(/^Unpair/)
  await world.advance(MINUTE_MS)

  expect(phone.select(selectTracker)).toBeNull()
})

test('deleting all data returns to onboarding', async () => {
  await showSettings()

  await world.press('Delete all local data')
  await world.press('Delete everything')
  await world.advance(MINUTE_MS)

  expect(screen.getByLabelText('What does your group call you?')).toHaveDisplayValue('')
})

test('deleting with no route names the groups that will not know', async () => {
  phone.setInternet(false)
  await showSettings()

  await world.press('Delete all local data')

  expect(screen.getByText(/No connection to Alta Via 1, Via degli Dei/)).toBeOnTheScreen()
})

test('deleting with no route reports afterwards that the groups were not told', async () => {
  await world.createGroup('Via Test', [phone, await world.addPhone({ name: 'Marco' })])
  phone.setInternet(false)
  await showSettings()

  await world.press('Delete all local data')
  await world.press('Delete everything')
  await world.advance(MINUTE_MS)

  expect(screen.getByText(/Not every group could be told that you left/)).toBeOnTheScreen()
})

test('the delete dialog says that a connected tracker loses its channels', async () => {
  await world.addTracker(phone)
  await showSettings()

  await world.press('Delete all local data')

  expect(screen.getByText(/also removed from your tracker/)).toBeOnTheScreen()
})

test('the delete dialog says that a disconnected tracker keeps its channels', async () => {
  await world.addTracker(phone)
  phone.tracker.powerOff()
  await showSettings()

  await world.press('Delete all local data')

  expect(screen.getByText(/not connected, so it keeps your groups’ radio channels/)).toBeOnTheScreen()
})

test('About says what the server can see', async () => {
  await showSettings()

  await world.press('About Cordata')

  expect(screen.getByText(/It keeps encrypted messages for 30 days/)).toBeOnTheScreen()
})
