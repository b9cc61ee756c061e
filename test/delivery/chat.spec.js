import {
  closeChat,
  loadOlderMessages,
  openChat,
  selectChat,
  selectChatSummary,
  selectMessage
} from '../../src/store/messages'
import { sendText } from '../../src/store/outbox'
import { cancelSos, startSos } from '../../src/store/sos'
import { MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { createGroupWorld, ONLINE } from '../support/groups'

async function createChat(messageCount = 0) {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
  const [anna, bruno] = phones
  const bodies = Array.from({ length: messageCount }, (_, index) => `Message ${index}`)
  for (const body of bodies) await anna.dispatch(sendText(groupId, body))
  await clock.advance(SECOND_MS)
  const listRows = (phone) => phone.select(selectChat, groupId).messageIds.map((id) => phone.select(selectMessage, id))
  return { clock, anna, bruno, groupId, bodies, listRows }
}

test('paging loads the whole history once, also when a page is requested twice', async () => {
  const { anna, groupId, bodies, listRows } = await createChat(120)
  await anna.dispatch(openChat(groupId))
  expect(listRows(anna)).toHaveLength(50)

  await Promise.all([anna.dispatch(loadOlderMessages(groupId)), anna.dispatch(loadOlderMessages(groupId))])
  await anna.dispatch(loadOlderMessages(groupId))

  expect(listRows(anna).map(({ body }) => body)).toEqual(bodies)
})

test('opening a chat marks the first unread message and clears the count', async () => {
  const { bruno, groupId } = await createChat(70)
  expect(bruno.select(selectChatSummary, groupId).unreadCount).toBe(70)

  await bruno.dispatch(openChat(groupId))

  expect(bruno.select(selectMessage, bruno.select(selectChat, groupId).firstUnreadId).body).toBe('Message 0')
  expect(bruno.select(selectChatSummary, groupId).unreadCount).toBe(0)
})

test('a message for the open chat of a locked phone is unread until the app returns', async () => {
  const { clock, anna, bruno, groupId } = await createChat()
  await bruno.dispatch(openChat(groupId))
  bruno.platform.appState.setActive(false)
  await anna.dispatch(sendText(groupId, 'Ciao'))
  await clock.advance(SECOND_MS)
  expect(bruno.select(selectChatSummary, groupId).unreadCount).toBe(1)

  bruno.platform.appState.setActive(true)
  await clock.advance(0)

  expect(bruno.select(selectChatSummary, groupId).unreadCount).toBe(0)
})

test('closing a chat frees its messages', async () => {
  const { anna, groupId } = await createChat(3)
  await anna.dispatch(openChat(groupId))

  anna.dispatch(closeChat(groupId))

  expect(anna.select((state) => state.messages.byId)).toEqual({})
})

test('an SOS with its repeats is one card, followed by its cancel', async () => {
  const { clock, anna, bruno, groupId, listRows } = await createChat()
  await bruno.dispatch(openChat(groupId))
  await anna.dispatch(startSos(groupId))
  await clock.advance(3 * MINUTE_MS)

  await anna.dispatch(cancelSos())
  await clock.advance(SECOND_MS)

  const alertCount = (await bruno.readMessages(groupId)).length - 1
  expect(alertCount).toBeGreaterThan(2)
  expect(listRows(bruno)).toMatchObject([
    { kind: 'sos', sos: { isCancelled: true, alertCount } },
    { kind: 'sos_cancel' }
  ])
})
