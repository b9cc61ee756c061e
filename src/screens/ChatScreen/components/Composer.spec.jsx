import { fireEvent, screen } from '@testing-library/react-native'

import { createChatWorld, getBubble } from '../../../../test/support/chat'
import { selectDraft } from '../../../store/drafts'
import { createGroup, leaveGroup } from '../../../store/groups'
import { SECOND_MS } from '../../../tools/durations'

const getInput = () => screen.getByLabelText('Message')

async function showComposer(phoneOptions) {
  const chat = await createChatWorld(phoneOptions)
  await chat.showChat()
  return chat
}

async function showRadioOnlyComposer() {
  const chat = await showComposer({ giulia: { tracker: true }, marco: { tracker: true } })
  await chat.world.run(() => chat.giulia.setInternet(false))
  return chat
}

/** Presses a button twice before the app has handled the first press. */
function pressTwice(world, name) {
  const button = screen.getByRole('button', { name })
  return world.run(() => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
}

describe('text', () => {
  it('sends the text and empties the field', async () => {
    const { world, groupId, marco } = await showComposer()
    await world.type('Message', '  Lunch at the hut?\n')

    await world.press('Send')
    await world.advance(SECOND_MS)

    expect(await marco.readBodies(groupId)).toEqual(['Lunch at the hut?'])
    expect(getInput()).toHaveDisplayValue('')
  })

  it('sends once on a double tap', async () => {
    const { world, groupId, giulia } = await showComposer()
    await world.type('Message', 'Hello')

    await pressTwice(world, 'Send')

    expect(await giulia.readBodies(groupId)).toEqual(['Hello'])
  })

  it('disables Send for white space', async () => {
    const { world } = await showComposer()

    await world.type('Message', ' \n ')

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  })

  it('keeps a pasted text over the limit whole, and says why it cannot be sent', async () => {
    const { world } = await showComposer()
    const text = 'a'.repeat(2041)

    await world.type('Message', text)

    expect(getInput()).toHaveDisplayValue(text)
    expect(screen.getByText('Too long to send. Shorten or split it')).toBeOnTheScreen()
    expect(screen.getByText('2,041/2,000')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  })

  it('keeps the text and reports the failure when it cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const { world, giulia } = await showComposer()
    await world.type('Message', 'Save us a table')
    giulia.platform.disk.isFull = true

    await world.press('Send')

    expect(getInput()).toHaveDisplayValue('Save us a table')
    expect(screen.getByText(/^Could not save\. Free up/)).toBeOnTheScreen()
    expect(giulia.platform.haptics.vibrations).toEqual([[60, 80, 60]])
  })
})

describe('draft', () => {
  it('returns when the chat is opened again', async () => {
    const { world, groupId, giulia } = await showComposer()
    await world.type('Message', 'Half a sen')
    await world.press('Back')

    await world.open(giulia, 'Chat', { groupId })

    expect(getInput()).toHaveDisplayValue('Half a sen')
  })

  it('does not appear in another chat', async () => {
    const { world, giulia } = await showComposer()
    let otherGroupId
    await world.run(async () => (otherGroupId = await giulia.dispatch(createGroup('Selvaggio Blu'))))
    await world.type('Message', 'For Alta Via only')

    await world.open(giulia, 'Chat', { groupId: otherGroupId })

    expect(getInput()).toHaveDisplayValue('')
  })

  it('survives the end of the process in the background', async () => {
    const { world, groupId, giulia } = await showComposer()
    await world.type('Message', 'Half a sen')

    await world.run(() => giulia.platform.appState.setActive(false))
    await giulia.restart()

    expect(giulia.select(selectDraft, groupId)).toBe('Half a sen')
  })

  it('is deleted once it has been sent', async () => {
    const { world, groupId, giulia } = await showComposer()
    await world.type('Message', 'Hello')
    await world.advance(5 * SECOND_MS)

    await world.press('Send')

    expect(giulia.select(selectDraft, groupId)).toBe('')
  })

  it('is deleted with its group', async () => {
    const { world, groupId, giulia } = await showComposer()
    await world.type('Message', 'Goodbye')

    await world.run(() => giulia.dispatch(leaveGroup(groupId)))

    expect(giulia.select(selectDraft, groupId)).toBe('')
  })
})

describe('byte counter', () => {
  it('appears when only the radio is available', async () => {
    const { world } = await showRadioOnlyComposer()

    await world.type('Message', 'Hello')

    expect(screen.getByText('Sends by radio. Keep it short.')).toBeOnTheScreen()
    expect(screen.getByText('60/200 bytes')).toBeOnTheScreen()
  })

  it.each([
    ['60 four-byte emoji', '🥾'.repeat(60), '295/200 bytes'],
    ['100 quotes', '"'.repeat(100), '255/200 bytes']
  ])('case 11: shows the encoded size of %s', async (description, text, expectedCounter) => {
    const { world } = await showRadioOnlyComposer()

    await world.type('Message', text)

    expect(screen.getByText(expectedCounter)).toBeOnTheScreen()
    expect(screen.getByText('Too long for radio. Sends when internet is back')).toBeOnTheScreen()
  })

  it('case 11: a text over the byte limit arrives whole once the internet is back', async () => {
    const { world, groupId, giulia, marco } = await showRadioOnlyComposer()
    const text = '🥾'.repeat(60)
    await world.type('Message', text)
    await world.press('Send')
    expect(getBubble(text)).toHaveAccessibleName(/Queued, Too long for radio\. Sends when internet is back$/)

    await world.run(() => giulia.setInternet(true))
    await world.advance(10 * SECOND_MS)

    expect(await marco.readBodies(groupId)).toEqual([text])
  })
})

describe('quick messages', () => {
  it('sends two messages for two taps', async () => {
    const { world } = await showComposer()

    await pressTwice(world, "Send “I'm OK”")

    expect(screen.getAllByRole('button', { name: /^You, I'm OK/ })).toHaveLength(2)
  })

  it('confirms a tap with a short vibration', async () => {
    const { world, giulia } = await showComposer()

    await world.press('Send “Stop”')

    expect(giulia.platform.haptics.vibrations).toEqual([[20]])
  })

  it('leaves the typed text in the field', async () => {
    const { world } = await showComposer()
    await world.type('Message', 'Half a sen')

    await world.press('Send “Stop”')

    expect(getInput()).toHaveDisplayValue('Half a sen')
  })
})

describe('location button', () => {
  it('sends one location on a double tap', async () => {
    const { world, groupId, giulia } = await showComposer()

    await pressTwice(world, 'Send my location')

    expect(await giulia.readMessages(groupId)).toMatchObject([{ kind: 'location', position: { lat: 46.54321 } }])
  })

  it('says that it is locating until the fix arrives', async () => {
    const { world, giulia } = await showComposer()
    giulia.platform.location.setFixDelay(10 * SECOND_MS)

    await world.press('Send my location')
    expect(screen.getByText(/^Finding your position/)).toBeOnTheScreen()
    await world.advance(10 * SECOND_MS)

    expect(screen.queryByText(/^Finding your position/)).toBeNull()
  })

  it('asks for the permission, and sends once it is granted', async () => {
    const { world, groupId, giulia, showChat } = await createChatWorld()
    giulia.platform.permissions.setStatus('location', 'denied')
    await showChat()

    await world.press('Send my location')

    expect(giulia.platform.permissions.requestedNames).toEqual(['location'])
    expect(await giulia.readMessages(groupId)).toMatchObject([{ isLocationUnavailable: false }])
  })

  it('sends nothing and offers the settings when the permission is refused', async () => {
    const { world, groupId, giulia, showChat } = await createChatWorld()
    giulia.platform.permissions.setStatus('location', 'blocked')
    await showChat()

    await world.press('Send my location')
    await world.press('Open settings')

    expect(giulia.platform.permissions.settingsOpenCount).toBe(1)
    expect(await giulia.readMessages(groupId)).toEqual([])
  })
})
