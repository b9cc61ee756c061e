import { fireEvent, screen } from '@testing-library/react-native'

import { receiveFromUnknownMember } from '../../../dev/unknownMember'
import { createChatWorld, getBubble } from '../../../test/support/chat'
import { shareLocation } from '../../store/location'
import { sendLocationMessage, sendQuickMessage } from '../../store/outbox'
import { cancelSos, startSos } from '../../store/sos'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../tools/durations'

const MARCO_POSITION = { lat: 46.5539, lon: 12.12345, altitude: 2255, accuracy: 8 }

async function showChatOf(phoneOptions) {
  const chat = await createChatWorld(phoneOptions)
  chat.marco.platform.location.setPosition(MARCO_POSITION)
  await chat.showChat()
  return chat
}

describe('own message', () => {
  it('counts only the members with a receipt', async () => {
    const { giulia, lena, say } = await showChatOf()
    lena.setInternet(false)

    await say(giulia, 'Lunch')

    expect(screen.getByText('reached 1/2')).toBeOnTheScreen()
    expect(getBubble('Lunch')).toHaveAccessibleName(/^You, Lunch, \d\d:\d\d, by internet, Reached 1 of 2$/)
  })

  it('is queued, with no route and no count, while there is no connection', async () => {
    const { world, giulia, say } = await showChatOf()
    await world.run(() => giulia.setInternet(false))

    await say(giulia, 'Lunch')

    expect(getBubble('Lunch')).toHaveAccessibleName(/^You, Lunch, \d\d:\d\d, Queued$/)
  })

  it('says why it waits when the tracker has reached the duty cycle limit', async () => {
    const { world, giulia, say } = await showChatOf({ giulia: { tracker: true } })
    await world.run(() => giulia.setInternet(false))
    giulia.tracker.setDutyCycleExceeded(true)

    await say(giulia, 'Lunch')

    expect(getBubble('Lunch')).toHaveAccessibleName(/Queued, The radio has reached its legal sending limit/)
  })

  it('is sent again by a tap after it has failed', async () => {
    const { world, giulia, say } = await showChatOf()
    await world.run(() => giulia.setInternet(false))
    await say(giulia, 'Lunch')
    await world.advance(25 * HOUR_MS)
    await world.run(() => giulia.setInternet(true))

    await world.press(/Not sent · Tap to retry$/)
    await world.advance(MINUTE_MS)

    expect(screen.getByText('reached 2/2')).toBeOnTheScreen()
  })
})

describe('incoming message', () => {
  it('names both routes when it took both', async () => {
    const { marco, say } = await showChatOf({ giulia: { tracker: true }, marco: { tracker: true } })

    await say(marco, 'Hello')

    expect(getBubble('Hello')).toHaveAccessibleName(/^Marco, Hello, \d\d:\d\d, by internet, by radio$/)
  })

  it("shows a quick message in the reader's language", async () => {
    const { marco, send } = await showChatOf({ marco: { language: 'de' } })

    await send(marco, sendQuickMessage, 'on_my_way')

    expect(getBubble('On my way')).toBeOnTheScreen()
  })

  it("shows an unknown quick message in its sender's words", async () => {
    const { marco, send } = await showChatOf()
    marco.runtime.i18n.addResource('en', 'messages', 'quick.avalanche', 'Avalanche risk')

    await send(marco, sendQuickMessage, 'avalanche')

    expect(getBubble('Avalanche risk')).toBeOnTheScreen()
  })

  it('tags a companion, and gains the name when it arrives', async () => {
    const { world, addCompanion } = await showChatOf({ giulia: { tracker: true } })
    const hans = addCompanion()

    hans.sendText('Water below')
    await world.advance(MINUTE_MS)
    hans.announceName()
    await world.advance(MINUTE_MS)

    expect(getBubble('Water below')).toHaveAccessibleName(/^Hans, Radio only, Water below/)
  })

  it('shows a message from an unknown member at once, under a label made from the id', async () => {
    const { world, groupId, giulia } = await showChatOf()

    await world.run(() => receiveFromUnknownMember(giulia, groupId, 'Hello'))

    expect(getBubble('Hello')).toHaveAccessibleName(/^Member 7A3F, Hello/)
  })

  it('shows the original day and the delay of a late message', async () => {
    const { world, giulia, marco, say } = await showChatOf()
    await world.run(() => giulia.setInternet(false))
    await say(marco, 'Good night')
    await world.advance(DAY_MS)

    await world.run(() => giulia.setInternet(true))
    await world.advance(MINUTE_MS)

    expect(getBubble('Good night')).toHaveAccessibleName(/Yesterday \d\d:\d\d, by internet, Arrived 1 day late$/)
  })
})

describe('link', () => {
  const TEXT = 'Forecast: meteo.example.org/cortina.'

  it('opens with a tap', async () => {
    const { world, giulia, marco, say } = await showChatOf()
    await say(marco, TEXT)

    await world.press('meteo.example.org/cortina', 'link')

    expect(giulia.platform.links.openedUrls).toEqual(['https://meteo.example.org/cortina'])
  })

  it("opens from the bubble's screen reader actions", async () => {
    const { world, giulia, marco, say } = await showChatOf()
    await say(marco, TEXT)
    const [action] = getBubble('Forecast').props.accessibilityActions

    await world.run(() =>
      fireEvent(getBubble('Forecast'), 'accessibilityAction', { nativeEvent: { actionName: action.name } })
    )

    expect(action.label).toBe('Open meteo.example.org/cortina')
    expect(giulia.platform.links.openedUrls).toEqual(['https://meteo.example.org/cortina'])
  })

  it('says so when no app handles it', async () => {
    const { world, giulia, marco, say } = await showChatOf()
    giulia.platform.links.setUnhandledSchemes(['https'])
    await say(marco, TEXT)

    await world.press('meteo.example.org/cortina', 'link')

    expect(screen.getByText('No app on this phone can open that link.')).toBeOnTheScreen()
  })
})

describe('location', () => {
  it('gives the distance and direction from the reader', async () => {
    const { marco, send } = await showChatOf()

    await send(marco, shareLocation)

    expect(getBubble('Location')).toHaveAccessibleName(/1\.2 km north/)
  })

  it('keeps the distance current while the chat stays open', async () => {
    const { world, giulia, marco, send } = await showChatOf()
    await send(marco, shareLocation)

    giulia.platform.location.setPosition({ ...MARCO_POSITION, lat: 46.55 })
    await world.advance(10 * MINUTE_MS)

    expect(getBubble('Location')).toHaveAccessibleName(/430 m north/)
  })

  it('stops using the GPS an hour after the location arrived', async () => {
    const { world, giulia, marco, send } = await showChatOf()
    await send(marco, shareLocation)
    await world.advance(HOUR_MS)
    const { fixRequestCount } = giulia.platform.location

    await world.advance(HOUR_MS)

    expect(giulia.platform.location.fixRequestCount).toBe(fixRequestCount)
  })

  it('gives no distance, and does not prompt, without the location permission', async () => {
    const { giulia, marco, send, showChat } = await createChatWorld()
    giulia.platform.permissions.setStatus('location', 'denied')
    await showChat()

    await send(marco, shareLocation)

    expect(screen.queryByText(/from you/)).toBeNull()
    expect(giulia.platform.permissions.requestedNames).toEqual([])
  })

  it('hands the position to a navigation app', async () => {
    const { world, giulia, marco, send } = await showChatOf()
    await send(marco, shareLocation)

    await world.press('Navigate')

    expect(giulia.platform.links.openedUrls).toEqual(['geo:46.553900,12.123450?q=46.553900,12.123450(Marco)'])
  })

  it('opens the group map', async () => {
    const { world, marco, send } = await showChatOf()
    await send(marco, shareLocation)

    await world.press('Open map')

    expect(screen.getByTestId('trail-map')).toBeOnTheScreen()
  })

  it('gives the age of the last known fix when the location is unavailable', async () => {
    const { world, marco, send } = await showChatOf()

    await send(marco, sendLocationMessage, { ...MARCO_POSITION, at: world.clock.now() - 38 * MINUTE_MS })

    expect(getBubble('Location unavailable')).toHaveAccessibleName(/Last known position: 38 min ago/)
  })

  it('offers no navigation when no position is known', async () => {
    const { marco, send } = await showChatOf()

    await send(marco, sendLocationMessage, null)

    expect(getBubble('Location unavailable')).toHaveAccessibleName(/No position is known/)
    expect(screen.queryByRole('button', { name: 'Navigate' })).toBeNull()
  })
})

describe('SOS', () => {
  async function showIncomingSos() {
    const chat = await showChatOf()
    await chat.send(chat.marco, startSos)
    return chat
  }

  it('shows one card, with the newest position, for all repeats', async () => {
    const { world, marco } = await showIncomingSos()

    marco.platform.location.setPosition({ ...MARCO_POSITION, lat: 46.55 })
    await world.advance(3 * MINUTE_MS)

    expect(getBubble('SOS. I need help')).toHaveAccessibleName(/46\.55000°\sN, 12\.12345°\sE/)
  })

  it('shows silence as missing updates', async () => {
    const { world, marco } = await showIncomingSos()

    marco.kill()
    await world.advance(20 * MINUTE_MS + 30 * SECOND_MS)

    expect(getBubble('SOS. I need help')).toHaveAccessibleName(/No update for 20 min/)
  })

  it('opens the SOS screen with a tap', async () => {
    const { world } = await showIncomingSos()

    await world.press(/^Marco, SOS\. I need help/)

    expect(screen.getByText('Marco needs help')).toBeOnTheScreen()
  })

  it('marks the card and adds a message when the SOS is cancelled', async () => {
    const { marco, send } = await showIncomingSos()

    await send(marco, cancelSos)

    expect(getBubble('SOS. I need help')).toHaveAccessibleName(/This SOS was cancelled/)
    expect(getBubble('SOS cancelled')).toBeOnTheScreen()
  })
})
