import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'

let world

beforeEach(async () => {
  world = createScreenWorld()
  await world.show(await world.addPhone({ name: 'Giulia', tracker: true }), 'TrackerSetup')
})

async function editNameAndLeave() {
  await world.press('Next')
  await world.press('Next')
  await world.type('Name on the radio', 'Giuli')
  await world.press(/^Where you will use it/)
  await world.press('Back')
}

test('leaving with no changed answer asks nothing', async () => {
  await world.press('Back')

  expect(screen.getByText('No groups yet')).toBeOnTheScreen()
})

test('leaving with a changed answer asks first, and "Keep editing" keeps it', async () => {
  await editNameAndLeave()

  await world.press('Keep editing')
  await world.press('Next')
  await world.press('Next')

  expect(screen.getByLabelText('Name on the radio')).toHaveDisplayValue('Giuli')
})

test('"Discard" closes the setup', async () => {
  await editNameAndLeave()

  await world.press('Discard')

  expect(screen.getByText('No groups yet')).toBeOnTheScreen()
})
