import { BackHandler, Platform } from 'react-native'

import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../test/support/screens'

let world
let phone

async function openLanguageSheet() {
  world = createScreenWorld()
  phone = await world.addPhone({ name: 'Giulia' })
  await world.show(phone, 'Settings')
  await world.press(/Language/)
}

const querySheetOption = () => screen.queryByRole('radio', { name: 'Italiano' })

test('screen readers skip the screen behind an open sheet', async () => {
  await openLanguageSheet()

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull()
})

test('a sheet does not cover a screen that a notification opens', async () => {
  await openLanguageSheet()

  await world.open(phone, 'About')

  expect(querySheetOption()).toBeNull()
  expect(screen.getByText('Who can see what')).toBeOnTheScreen()
})

test("Android's back button closes the sheet and keeps the screen", async () => {
  const os = jest.replaceProperty(Platform, 'OS', 'android')
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  await openLanguageSheet()
  const [, newestListener] = addListener.mock.lastCall

  await world.run(newestListener)

  expect(querySheetOption()).toBeNull()
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
  os.restore()
})
