import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { createSosGroup } from '../../../test/support/sos'
import { getFreshPosition } from '../../store/location'
import { sendPositionReport } from '../../store/members'
import { cancelSos } from '../../store/sos'
import { MINUTE_MS, SECOND_MS } from '../../tools/durations'

/** Anna starts an SOS after `prepare`, and Bruno opens it. */
async function showIncomingSos(prepare = () => {}) {
  const group = await createSosGroup(undefined, createScreenWorld())
  const { anna, bruno, getMemberId, groupId, raiseSos, world } = group
  anna.platform.location.setPosition({ lat: 46.5039, lon: 12.04617 })
  bruno.platform.location.setPosition({ lat: 46.49962, lon: 12.04058 })
  await prepare(group)
  await raiseSos(anna)
  await world.show(bruno, 'SosIncoming', { groupId, memberId: getMemberId(anna) })
  return group
}

it('shows the distance, bearing and coordinates', async () => {
  await showIncomingSos()

  expect(screen.getByText('640 m north-east')).toBeOnTheScreen()
  expect(screen.getByText('Bearing 42°, in a straight line')).toBeOnTheScreen()
  expect(screen.getByLabelText('46.50390° N, 12.04617° E')).toBeOnTheScreen()
})

it('shows no distance from an old own position', async () => {
  await showIncomingSos(async ({ bruno, clock }) => {
    await bruno.dispatch(getFreshPosition())
    bruno.platform.location.setPosition(null)
    await clock.advance(30 * MINUTE_MS)
  })

  expect(screen.getByText(/^Distance and direction appear once/)).toBeOnTheScreen()
})

it('hands the position to a navigation app', async () => {
  const { bruno, world } = await showIncomingSos()

  await world.press('Navigate')

  expect(bruno.platform.links.openedUrls).toEqual(['geo:46.503900,12.046170?q=46.503900,12.046170(Anna)'])
})

it('says that an answer has arrived only once the sender’s phone confirms it', async () => {
  const { anna, world } = await showIncomingSos()
  await world.run(() => anna.setInternet(false))

  await world.press('On my way')
  expect(screen.getByRole('button', { name: 'On my way. Has not reached Anna yet' })).toBeOnTheScreen()

  await world.run(() => anna.setInternet(true))
  await world.advance(10 * SECOND_MS)
  expect(screen.getByRole('button', { name: 'On my way. Reached Anna' })).toBeOnTheScreen()
})

it('says so when the SOS has no position', async () => {
  await showIncomingSos(({ anna }) => anna.platform.location.setPosition(null))

  expect(screen.getByText('No position yet')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Navigate' })).toBeNull()
})

it('shows the member’s last reported position, with its age, when the SOS has none', async () => {
  await showIncomingSos(async ({ anna, clock, groupId }) => {
    anna.platform.location.setPosition(null)
    await anna.dispatch(
      sendPositionReport(groupId, { lat: 46.6, lon: 12.1, altitude: null, accuracy: null, at: clock.now() })
    )
    await clock.advance(10 * MINUTE_MS)
  })

  expect(screen.getByText('Last known position, 10 min ago')).toBeOnTheScreen()
  expect(screen.getByLabelText('46.60000° N, 12.10000° E')).toBeOnTheScreen()
})

it('shows silence as silence, and does not offer to hide it at first', async () => {
  const { anna, world } = await showIncomingSos()
  anna.kill()

  await world.advance(4 * MINUTE_MS + 10 * SECOND_MS)

  expect(screen.getByText('Anna needs help')).toBeOnTheScreen()
  expect(screen.getByText('No update for 4 min')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Hide the banner' })).toBeNull()
})

it('changes when the SOS is cancelled', async () => {
  const { anna, world } = await showIncomingSos()

  await world.run(() => anna.dispatch(cancelSos()))

  expect(screen.getByText('Anna cancelled the SOS')).toBeOnTheScreen()
})

it('opens the checklist in both languages, with the sender’s position', async () => {
  const { world } = await showIncomingSos()

  await world.press(/What 112 will ask/)

  expect(screen.getByText('Are there cables overhead?')).toBeOnTheScreen()
  expect(screen.getByText('Ci sono cavi sospesi?')).toBeOnTheScreen()
  expect(screen.getByText('Position of Anna')).toBeOnTheScreen()
})
