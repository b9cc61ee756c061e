import { AccessibilityInfo } from 'react-native'

import { fireEvent, screen, within } from '@testing-library/react-native'

import { createChatWorld } from '../../../test/support/chat'
import { createGroup, leaveGroup } from '../../store/groups'
import { selectChat, selectChatSummary } from '../../store/messages'
import { sendText } from '../../store/outbox'
import { DAY_MS, SECOND_MS } from '../../tools/durations'

const CONTENT_HEIGHT = 3000
const VIEWPORT_HEIGHT = 844
const END_OFFSET = CONTENT_HEIGHT - VIEWPORT_HEIGHT

const scrollTo = (world, offset) =>
  world.run(() =>
    fireEvent.scroll(screen.getByTestId('message-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width: 390, height: CONTENT_HEIGHT },
        layoutMeasurement: { width: 390, height: VIEWPORT_HEIGHT }
      }
    })
  )

const getMarkedRow = () => screen.getAllByTestId('message-row').find((row) => within(row).queryByText('New messages'))

/** A chat whose `messageCount` messages Giulia has written herself, so that none is unread. */
async function createChatWithHistory(messageCount) {
  const chat = await createChatWorld()
  for (let number = 1; number <= messageCount; number += 1) {
    await chat.giulia.dispatch(sendText(chat.groupId, `Kilometre ${number}`))
  }
  await chat.world.advance(SECOND_MS)
  await chat.showChat()
  await scrollTo(chat.world, END_OFFSET)
  return chat
}

describe('header', () => {
  it('follows the routes that are available to the group', async () => {
    const { world, giulia, showChat } = await createChatWorld({ giulia: { tracker: true } })
    await showChat()
    expect(screen.getByText('Internet + Radio')).toBeOnTheScreen()

    await world.run(() => giulia.setInternet(false))

    expect(screen.getByRole('button', { name: 'Alta Via 1, Radio, Group info' })).toBeOnTheScreen()
  })

  it('opens the group map', async () => {
    const { world, showChat } = await createChatWorld()
    await showChat()

    await world.press('Group map')

    expect(screen.getByTestId('trail-map')).toBeOnTheScreen()
  })

  it('opens Group info from the title', async () => {
    const { world, showChat } = await createChatWorld()
    await showChat()

    await world.press('Alta Via 1, Internet, Group info')

    expect(screen.getByRole('heading', { name: 'Group info' })).toBeOnTheScreen()
  })

  it('opens the SOS screen without sending an alert', async () => {
    const { world, groupId, marco, showChat } = await createChatWorld()
    await showChat()

    await world.press('Open SOS')
    await world.advance(10 * SECOND_MS)

    expect(screen.getByText('Call the emergency services first')).toBeOnTheScreen()
    expect(await marco.readMessages(groupId)).toEqual([])
  })
})

describe('empty chat', () => {
  it('suggests a first message when the group has other members', async () => {
    const { showChat } = await createChatWorld()

    await showChat()

    expect(screen.getByText('Say hello, or tap a quick message below.')).toBeOnTheScreen()
  })

  it('offers the invite when the phone knows no other member', async () => {
    const { world, giulia } = await createChatWorld()
    await world.show(giulia, 'Chat', { groupId: await giulia.dispatch(createGroup('Selvaggio Blu')) })

    await world.press('Invite people')

    expect(screen.getByRole('button', { name: 'Share link' })).toBeOnTheScreen()
  })
})

describe('unreadable storage', () => {
  it('says that the chat could not be opened', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const { giulia, showChat } = await createChatWorld()
    await giulia.dispatch((dispatch, getState, { database }) => database.close())

    await showChat()

    expect(screen.getByRole('heading', { name: 'Could not open the chat' })).toBeOnTheScreen()
  })
})

describe('reading', () => {
  it('marks where the unread messages start', async () => {
    const { giulia, marco, say, showChat } = await createChatWorld()
    await say(giulia, 'Anyone there?')
    await say(marco, 'Yes')

    await showChat()

    expect(within(getMarkedRow()).getByText('Yes')).toBeOnTheScreen()
  })

  it('marks the messages that arrived while the phone was locked with the chat open', async () => {
    const { world, giulia, marco, say, showChat } = await createChatWorld()
    await showChat()
    await say(marco, 'Seen')
    await world.run(() => giulia.platform.appState.setActive(false))
    await say(marco, 'Not seen')

    await world.run(() => giulia.platform.appState.setActive(true))

    expect(within(getMarkedRow()).getByText('Not seen')).toBeOnTheScreen()
  })

  it('clears the unread count', async () => {
    const { groupId, giulia, marco, say, showChat } = await createChatWorld()
    await say(marco, 'Hello')

    await showChat()

    expect(giulia.select(selectChatSummary, groupId).unreadCount).toBe(0)
  })

  it('leaves a message unread that arrives while another screen covers the chat', async () => {
    const { world, groupId, giulia, marco, say, showChat } = await createChatWorld()
    await showChat()
    await world.press('Group map')

    await say(marco, 'Hello')

    expect(giulia.select(selectChatSummary, groupId).unreadCount).toBe(1)
  })

  it('separates the messages of different days', async () => {
    const { world, marco, say, showChat } = await createChatWorld()
    await say(marco, 'Good night')
    await say(marco, 'Sleep well')
    await world.advance(DAY_MS)
    await say(marco, 'Good morning')

    await showChat()

    expect(screen.getAllByRole('heading', { name: /Yesterday|Today/ })).toHaveLength(2)
  })

  it('announces a new message to screen readers', async () => {
    const { marco, say, showChat } = await createChatWorld()
    await showChat()

    await say(marco, 'Rockfall ahead')

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Marco: Rockfall ahead')
  })

  it('still shows new messages after a second screen of the same chat has closed', async () => {
    const { world, groupId, giulia, marco, say, showChat } = await createChatWorld()
    await showChat()
    await world.open(giulia, 'Chat', { groupId, isDuplicate: true })
    await world.press('Back')

    await say(marco, 'Hello')

    expect(screen.getByText('Hello')).toBeOnTheScreen()
    expect(giulia.select(selectChatSummary, groupId).unreadCount).toBe(0)
  })

  it('returns to the chat list when the group has been left', async () => {
    const { world, groupId, giulia, showChat } = await createChatWorld()
    await showChat()

    await world.run(() => giulia.dispatch(leaveGroup(groupId)))

    expect(screen.getByText('No groups yet')).toBeOnTheScreen()
  })
})

describe('long history', () => {
  it('loads the previous page when the list reaches its start', async () => {
    const { world, groupId, giulia } = await createChatWithHistory(120)
    expect(giulia.select(selectChat, groupId).messageIds).toHaveLength(50)

    await scrollTo(world, 0)

    expect(giulia.select(selectChat, groupId).messageIds).toHaveLength(100)
  })

  it('releases the loaded pages when the user goes back', async () => {
    const { world, groupId, giulia } = await createChatWithHistory(3)

    await world.press('Back')

    expect(giulia.select(selectChat, groupId)).toBeUndefined()
  })

  it('counts the messages that arrive while the user reads older ones', async () => {
    const { world, marco, say } = await createChatWithHistory(50)
    await scrollTo(world, 1200)

    await say(marco, 'One')
    await say(marco, 'Two')

    expect(screen.getByRole('button', { name: 'Go to the latest message, 2 new messages' })).toBeOnTheScreen()
  })

  it('removes the button for the latest message at the end of the list', async () => {
    const { world } = await createChatWithHistory(50)
    await scrollTo(world, 1200)
    expect(screen.getByRole('button', { name: 'Go to the latest message' })).toBeOnTheScreen()

    await scrollTo(world, END_OFFSET)

    expect(screen.queryByRole('button', { name: 'Go to the latest message' })).toBeNull()
  })
})
