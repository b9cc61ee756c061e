import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { TEST_ALARM_DELAY_SECONDS } from '../../store/readiness'
import { SECOND_MS } from '../../tools/durations'

let world, phone

async function showReadiness(os, prepare = () => {}) {
  world = createScreenWorld()
  phone = await world.addPhone({ name: 'Giulia', os })
  await world.createGroup('Alta Via 1', [phone])
  prepare(phone.platform)
  await world.show(phone, 'Readiness')
}

it('counts the settings that need a fix', async () => {
  await showReadiness('android', ({ permissions, backgroundService }) => {
    permissions.setStatus('location', 'denied')
    backgroundService.setBatteryRestrictions({ isOptimized: true })
  })

  expect(screen.getByText('2 things to fix')).toBeOnTheScreen()
})

it('passes once the user grants the missing permission', async () => {
  await showReadiness('android', ({ permissions }) => permissions.setStatus('notifications', 'denied'))

  await world.press('Allow notifications')

  expect(screen.getByText('Checks passed')).toBeOnTheScreen()
})

it("opens the system's battery settings", async () => {
  await showReadiness('android', ({ backgroundService }) =>
    backgroundService.setBatteryRestrictions({ isOptimized: true })
  )

  await world.press('Lift the restriction')

  expect(phone.platform.backgroundService.openedSettings).toEqual(['battery'])
})

it('stops the listening service with the switch', async () => {
  await showReadiness('android')

  await world.press('Background listening', 'switch')

  expect(phone.platform.backgroundService.running.listening).toBeNull()
})

it('tells an iPhone user that nothing arrives while the phone is locked', async () => {
  await showReadiness('ios')

  expect(screen.getByText(/No internet message arrives while the iPhone is locked/)).toBeOnTheScreen()
})

it('rings the test alarm after a delay in which to lock the phone', async () => {
  await showReadiness('android')

  await world.press(/Test the alarm/)
  expect(phone.platform.notifications.listDisplayed()).toEqual([])

  await world.advance(TEST_ALARM_DELAY_SECONDS * SECOND_MS)
  expect(phone.platform.notifications.listDisplayed()).toMatchObject([{ channel: 'sos', title: 'Test alarm' }])
})
