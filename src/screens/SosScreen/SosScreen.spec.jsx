import { AccessibilityInfo } from 'react-native'

import { fireEvent, screen } from '@testing-library/react-native'
import { createGestureController } from 'react-native-gesture-handler/jest-utils'

import { createScreenWorld } from '../../../test/support/screens'
import { createSosGroup } from '../../../test/support/sos'
import { saveContact } from '../../store/contacts'
import { createGroup } from '../../store/groups'
import { sendQuickMessage, sendText } from '../../store/outbox'
import { selectSosSession, startSos } from '../../store/sos'
import { MINUTE_MS, SECOND_MS } from '../../tools/durations'

/** Shows Anna's SOS screen after `prepare`. */
async function showSosScreen(prepare = () => {}, phoneOptions = { anna: {}, bruno: {}, carla: {} }) {
  const group = await createSosGroup(phoneOptions, createScreenWorld())
  await prepare(group)
  await group.world.show(group.anna, 'Sos', { groupId: group.groupId })
  return group
}

const raiseOwnSos = ({ anna, raiseSos }) => raiseSos(anna)

describe('with a screen reader', () => {
  const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat()

  beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear())

  it('announces the active SOS and whom it has reached', async () => {
    await showSosScreen(raiseOwnSos)

    expect(listAnnouncements().at(-1)).toBe('SOS is active. Reached 2 of 2')
  })

  it("announces another member's SOS once, although every stacked screen has the banner", async () => {
    const { world, bruno, groupId } = await showSosScreen()

    await world.run(() => bruno.dispatch(startSos(groupId)))
    await world.advance(SECOND_MS)

    expect(listAnnouncements()).toEqual(['SOS from Bruno'])
  })
})

describe('idle', () => {
  it('opens the dialler with 112', async () => {
    const { anna, world } = await showSosScreen()

    await world.press('Call 112')

    expect(anna.platform.links.openedUrls).toEqual(['tel:112'])
  })

  it('gives the number when no dialler opens', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {})
    const { world } = await showSosScreen(({ anna }) => anna.platform.links.setUnhandledSchemes(['tel']))

    await world.press('Call 112')

    expect(screen.getByText('The dialler did not open. Dial 112 yourself.')).toBeOnTheScreen()
    warnSpy.mockRestore()
  })

  it('shows the coordinates', async () => {
    await showSosScreen()

    expect(screen.getByLabelText('46.54321° N, 12.12345° E')).toBeOnTheScreen()
  })

  it('reports no GPS signal after 20 seconds of searching', async () => {
    const { world } = await showSosScreen(({ anna }) => anna.platform.location.setPosition(null))
    expect(screen.getByText('Finding your position')).toBeOnTheScreen()

    await world.advance(21 * SECOND_MS)

    expect(screen.getByText('No GPS signal')).toBeOnTheScreen()
  })

  it('shows the coordinates once the user allows location', async () => {
    const { world } = await showSosScreen(({ anna }) => anna.platform.permissions.setStatus('location', 'denied'))

    await world.press('Allow location')

    expect(screen.getByLabelText('46.54321° N, 12.12345° E')).toBeOnTheScreen()
  })

  it('stops the GPS when the app leaves the foreground', async () => {
    const { anna, world } = await showSosScreen()
    expect(anna.platform.location.getWatchModes()).toEqual(['map'])

    await world.run(() => anna.platform.appState.setActive(false))

    expect(anna.platform.location.getWatchModes()).toEqual([])
  })

  it('sends after a full hold, with a vibration each second and on sending', async () => {
    const { anna, bruno, readKind, world } = await showSosScreen()

    const hold = createGestureController('sos-hold')
    await world.run(() => hold.begin())
    await world.advance(3 * SECOND_MS)
    await world.run(() => hold.activate())

    expect(screen.getByText('SOS is active')).toBeOnTheScreen()
    expect(await readKind(bruno, 'sos')).toHaveLength(1)
    expect(anna.platform.haptics.vibrations).toEqual([[20], [20], [20], [400]])
  })

  it('sends nothing after an early release', async () => {
    const { anna, world } = await showSosScreen()

    const hold = createGestureController('sos-hold')
    await world.run(() => hold.begin())
    await world.run(() => hold.fail())
    await world.advance(5 * SECOND_MS)

    expect(anna.select(selectSosSession)).toBeNull()
  })

  it.each(['accessibilityAction', 'accessibilityTap'])(
    'sends after a screen reader’s %s is confirmed',
    async (eventName) => {
      const { anna, world } = await showSosScreen()
      await world.run(() => fireEvent(screen.getByRole('button', { name: 'Send SOS' }), eventName))
      expect(anna.select(selectSosSession)).toBeNull()

      await world.run(() => void fireEvent.press(screen.getByText('Send SOS')))

      expect(screen.getByText('SOS is active')).toBeOnTheScreen()
    }
  )
})

describe('active', () => {
  it('counts the alerts and names whom they have not reached', async () => {
    const { world } = await showSosScreen((group) => {
      group.carla.setInternet(false)
      return raiseOwnSos(group)
    })

    await world.advance(MINUTE_MS)

    expect(screen.getByText('Sent 2 times')).toBeOnTheScreen()
    expect(screen.getByText('Reached 1 of 2')).toBeOnTheScreen()
    expect(screen.getByText('Not yet: Carla')).toBeOnTheScreen()
  })

  it('claims nothing when there is no route', async () => {
    const { world } = await showSosScreen((group) => {
      group.anna.setInternet(false)
      return raiseOwnSos(group)
    })

    await world.advance(2 * MINUTE_MS)

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen()
    expect(screen.getByText('No internet and no radio')).toBeOnTheScreen()
    expect(screen.getByText('Nobody has it yet')).toBeOnTheScreen()
  })

  it('explains a duty-cycle refusal', async () => {
    await showSosScreen(
      (group) => {
        group.anna.tracker.setDutyCycleExceeded(true)
        return raiseOwnSos(group).then(() => group.clock.advance(20 * SECOND_MS))
      },
      { anna: { tracker: true } }
    )

    expect(screen.getByText('The radio has to pause')).toBeOnTheScreen()
    expect(screen.getByLabelText('Radio: not confirmed yet')).toBeOnTheScreen()
  })

  it('lists an answer once', async () => {
    const { bruno, groupId, world } = await showSosScreen(raiseOwnSos)

    await world.run(() => bruno.dispatch(sendQuickMessage(groupId, 'called_112')))

    expect(screen.getAllByText(/I called 112/)).toHaveLength(1)
  })

  it('shows a written answer', async () => {
    const { bruno, groupId, world } = await showSosScreen(raiseOwnSos)

    await world.run(() => bruno.dispatch(sendText(groupId, 'Stay where you are')))

    expect(screen.getByRole('button', { name: /Bruno: Stay where you are/ })).toBeOnTheScreen()
  })

  it('is shown when the screen is opened from another group', async () => {
    const { anna, raiseSos, world } = await createSosGroup(undefined, createScreenWorld())
    const otherGroupId = await anna.dispatch(createGroup('Via Francigena'))
    await raiseSos(anna)

    await world.show(anna, 'Sos', { groupId: otherGroupId })

    expect(screen.getByText('SOS is active')).toBeOnTheScreen()
    expect(screen.getByText('Alta Via 1')).toBeOnTheScreen()
  })

  it('opens the contact list when there is nobody to text', async () => {
    const { world } = await showSosScreen(raiseOwnSos)

    await world.press('Text emergency contacts')

    expect(screen.getByText('Who should know?')).toBeOnTheScreen()
  })

  it('texts all contacts, then offers each one alone', async () => {
    const { anna, world } = await showSosScreen(async (group) => {
      await group.anna.dispatch(saveContact({ name: 'Mamma', phone: '+393331234567' }))
      await group.anna.dispatch(saveContact({ name: 'Davide', phone: '+491711234567' }))
      await raiseOwnSos(group)
    })

    await world.press('Text emergency contacts')
    await world.press('Text Davide')

    const recipients = anna.platform.links.openedUrls.map((url) => url.split('?')[0])
    expect(recipients).toEqual(['sms:+393331234567,+491711234567', 'sms:+491711234567'])
  })

  it('continues when the cancel is not confirmed', async () => {
    const { anna, world } = await showSosScreen(raiseOwnSos)

    await world.press('Cancel SOS')
    await world.press('Keep sending')

    expect(anna.select(selectSosSession)).not.toBeNull()
  })
})

describe('cancelled', () => {
  async function cancelWithCarlaOffline() {
    const group = await showSosScreen(raiseOwnSos)
    await group.world.run(() => group.carla.setInternet(false))
    await group.world.press('Cancel SOS')
    await group.world.run(() => void fireEvent.press(screen.getAllByRole('button', { name: 'Cancel SOS' }).at(-1)))
    await group.world.advance(10 * SECOND_MS)
    return group
  }

  it('names whom the cancel has not reached', async () => {
    await cancelWithCarlaOffline()

    expect(screen.getByText('SOS cancelled')).toBeOnTheScreen()
    expect(screen.getByText('Not yet: Carla')).toBeOnTheScreen()
  })

  it('leads back to the SOS button', async () => {
    const { world } = await cancelWithCarlaOffline()

    await world.press('Send a new SOS')

    expect(screen.getByRole('button', { name: 'Send SOS' })).toBeOnTheScreen()
  })
})
