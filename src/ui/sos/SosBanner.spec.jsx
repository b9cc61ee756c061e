import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { createSosGroup } from '../../../test/support/sos'
import { cancelSos } from '../../store/sos'
import { MINUTE_MS } from '../../tools/durations'

async function createGroupWithSos() {
  const group = await createSosGroup(undefined, createScreenWorld())
  await group.raiseSos(group.anna)
  return group
}

const queryBanner = () => screen.queryByRole('button', { name: /^SOS from Anna/ })

it.each(['ChatList', 'Chat', 'GroupMap', 'Settings', 'Contacts', 'Sos'])(
  'shows an incoming SOS on %s',
  async (name) => {
    const { bruno, groupId, world } = await createGroupWithSos()

    await world.show(bruno, name, { groupId })

    expect(queryBanner()).toBeOnTheScreen()
  }
)

it('opens the SOS, where the banner is not repeated', async () => {
  const { bruno, world } = await createGroupWithSos()
  await world.show(bruno)

  await world.press(/^SOS from Anna/)

  expect(screen.getByText('Anna needs help')).toBeOnTheScreen()
  expect(queryBanner()).toBeNull()
})

it('disappears with the cancel', async () => {
  const { anna, bruno, world } = await createGroupWithSos()
  await world.show(bruno)

  await world.run(() => anna.dispatch(cancelSos()))

  expect(queryBanner()).toBeNull()
})

it('can be hidden after 20 minutes of silence', async () => {
  const { anna, bruno, clock, world } = await createGroupWithSos()
  anna.kill()
  await clock.advance(20 * MINUTE_MS)
  await world.show(bruno)

  await world.press('SOS from Anna. No update for 20 min')
  await world.press('Hide the banner')
  await world.press('Back')

  expect(queryBanner()).toBeNull()
})

it('leads to the phone’s own SOS', async () => {
  const { anna, world } = await createGroupWithSos()
  await world.show(anna)

  await world.press('Your SOS is active. Reached 1 of 1')

  expect(screen.getByRole('button', { name: 'Cancel SOS' })).toBeOnTheScreen()
})
