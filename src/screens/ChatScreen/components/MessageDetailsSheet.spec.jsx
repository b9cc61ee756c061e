import { fireEvent, screen } from '@testing-library/react-native'

import { createChatWorld, getBubble } from '../../../../test/support/chat'
import { shareLocation } from '../../../store/location'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../tools/durations'

const openDetails = (world, text) => world.run(() => void fireEvent(getBubble(text), 'longPress'))

/** The details of Giulia's message, which Lena has missed by going offline 20 minutes before it. */
async function showPartlyReachedDetails() {
  const chat = await createChatWorld()
  const { world, giulia, lena, say } = chat
  await chat.showChat()
  await say(lena, 'Going down')
  lena.setInternet(false)
  await world.advance(20 * MINUTE_MS)
  await say(giulia, 'Lunch')
  await openDetails(world, 'Lunch')
  return chat
}

async function showQueuedDetails() {
  const chat = await createChatWorld()
  chat.giulia.setInternet(false)
  await chat.showChat()
  await chat.say(chat.giulia, 'Lunch')
  await openDetails(chat.world, 'Lunch')
  return chat
}

describe('message details', () => {
  it('opens with a tap on the bubble', async () => {
    const { world, marco, say, showChat } = await createChatWorld()
    await showChat()
    await say(marco, 'Hello')

    await world.press(/^Marco, Hello/)

    expect(screen.getByRole('heading', { name: 'Message details' })).toBeOnTheScreen()
  })

  it('names who is still missing and when they were last heard', async () => {
    await showPartlyReachedDetails()

    expect(screen.getByRole('heading', { name: 'Reached 1 of 2' })).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: 'Not reached yet' })).toBeOnTheScreen()
    expect(screen.getByText('Last heard 20 min ago')).toBeOnTheScreen()
  })

  it('shows a receipt that arrives while it is open', async () => {
    const { world, lena } = await showPartlyReachedDetails()

    lena.setInternet(true)
    await world.advance(10 * SECOND_MS)

    expect(screen.getByRole('heading', { name: 'Reached 2 of 2' })).toBeOnTheScreen()
    expect(screen.queryByRole('heading', { name: 'Not reached yet' })).toBeNull()
  })

  it('lists a companion as unable to confirm, outside the count', async () => {
    const { world, giulia, addCompanion, say, showChat } = await createChatWorld({ giulia: { tracker: true } })
    const hans = addCompanion()
    hans.sendText('Water below the saddle')
    await world.advance(MINUTE_MS)
    await showChat()
    await say(giulia, 'Thanks')

    await openDetails(world, 'Thanks')

    expect(screen.getByRole('heading', { name: 'Reached 2 of 2' })).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: 'Cannot confirm' })).toBeOnTheScreen()
  })

  it('shortens a long list of reached members above the missing ones, until it is expanded', async () => {
    const { world, groupId, giulia, lena, say, showChat } = await createChatWorld()
    for (const name of ['Anna', 'Bruno', 'Chiara', 'Davide', 'Elke']) {
      await world.invite(groupId, giulia, await world.addPhone({ name }))
    }
    await world.advance(MINUTE_MS)
    lena.setInternet(false)
    await showChat()
    await say(giulia, 'Lunch')
    await openDetails(world, 'Lunch')
    const listReachedNames = () => screen.getAllByText(/^(Marco|Anna|Bruno|Chiara|Davide|Elke)$/)
    expect(listReachedNames()).toHaveLength(3)

    await world.press('Show all 6')

    expect(listReachedNames()).toHaveLength(6)
  })

  it('claims no reach for a message from before the user joined', async () => {
    const { world, groupId, marco, say } = await createChatWorld()
    await say(marco, 'Booked the hut')
    const pierre = await world.addPhone({ name: 'Pierre' })
    await world.invite(groupId, marco, pierre)
    await world.advance(10 * SECOND_MS)
    await world.show(pierre, 'Chat', { groupId })

    await openDetails(world, 'Booked the hut')

    expect(screen.getByText('Written before you joined the group.')).toBeOnTheScreen()
    expect(screen.queryByText(/^Reached/)).toBeNull()
  })

  it('copies the text', async () => {
    const { world, giulia } = await showPartlyReachedDetails()

    await world.press('Copy text')

    expect(await giulia.platform.clipboard.getText()).toBe('Lunch')
  })

  it('copies the coordinates of a location', async () => {
    const { world, giulia, marco, send, showChat } = await createChatWorld()
    await showChat()
    await send(marco, shareLocation)
    await openDetails(world, 'Location')

    await world.press('Copy coordinates')

    expect(await giulia.platform.clipboard.getText()).toBe('46.543210,12.123450')
  })

  it('cancels a queued message, which then reaches nobody', async () => {
    const { world, groupId, giulia, marco } = await showQueuedDetails()

    await world.press('Cancel sending')
    await world.run(() => giulia.setInternet(true))
    await world.advance(MINUTE_MS)

    expect(screen.queryByText('Lunch')).toBeNull()
    expect(await marco.readMessages(groupId)).toEqual([])
  })

  it('stops offering to cancel once the message has left', async () => {
    const { world, giulia } = await showQueuedDetails()

    await world.run(() => giulia.setInternet(true))
    await world.advance(10 * SECOND_MS)

    expect(screen.getByRole('button', { name: 'Copy text' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Cancel sending' })).toBeNull()
  })

  it('sends a failed message again', async () => {
    const { world, groupId, giulia, marco } = await showQueuedDetails()
    await world.advance(25 * HOUR_MS)
    await world.run(() => giulia.setInternet(true))

    await world.press('Send again')
    await world.advance(MINUTE_MS)

    expect(await marco.readBodies(groupId)).toEqual(['Lunch'])
  })
})
