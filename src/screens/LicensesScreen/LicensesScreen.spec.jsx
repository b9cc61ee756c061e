import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'

let world

beforeEach(async () => {
  world = createScreenWorld()
  await world.show(await world.addPhone({ name: 'Giulia', hasInternet: false }), 'About')
  await world.press('Licences')
})

test('the app’s own licence is readable offline', async () => {
  await world.press(/^Cordata/)

  expect(screen.getByText(/^GNU GENERAL PUBLIC LICENSE/)).toBeOnTheScreen()
})

test('a library shows its copyright notice and its terms', async () => {
  await world.press(/^abort-controller/)

  expect(screen.getByText(/^Copyright \(c\) \d+ Toru Nagashima/)).toBeOnTheScreen()
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen()
})
