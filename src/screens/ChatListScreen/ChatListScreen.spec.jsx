import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { draftSaved } from '../../store/drafts'
import { setLanguage } from '../../store/profile'
import { sendQuickMessage, sendText } from '../../store/outbox'

let world

beforeEach(() => {
  world = createScreenWorld()
})

describe('the row of a group', () => {
  let giulia
  let marco
  let groupId

  beforeEach(async () => {
    giulia = await world.addPhone({ name: 'Giulia' })
    marco = await world.addPhone({ name: 'Marco' })
    groupId = await world.createGroup('Alta Via 1', [giulia, marco])
    await world.show(giulia)
  })

  const getRow = () => screen.getByRole('button', { name: /^Alta Via 1/ })

  test('shows the last message and the unread count', async () => {
    await world.run(() => marco.dispatch(sendText(groupId, 'Almost there')))
    await world.run(() => marco.dispatch(sendText(groupId, 'Table for six')))

    expect(getRow()).toHaveAccessibleName(/2 unread messages, Marco: Table for six/)
  })

  test('has no unread count after a visit to the chat', async () => {
    await world.run(() => marco.dispatch(sendText(groupId, 'Table for six')))

    await world.press(/^Alta Via 1/)
    await world.press('Back')

    expect(getRow()).toHaveAccessibleName(/^Alta Via 1, Marco: Table for six/)
  })

  test("shows a quick message in the reader's language", async () => {
    await world.run(() => marco.dispatch(setLanguage('de')))

    await world.run(() => marco.dispatch(sendQuickMessage(groupId, 'on_my_way')))

    expect(getRow()).toHaveAccessibleName(/Marco: On my way/)
  })

  test('says that an own message is queued', async () => {
    await world.run(() => giulia.setInternet(false))

    await world.run(() => giulia.dispatch(sendText(groupId, 'Save us a table')))

    expect(getRow()).toHaveAccessibleName(/Queued: Save us a table/)
  })

  test('shows a draft on one line', async () => {
    await world.run(() => giulia.dispatch(draftSaved({ groupId, text: 'Shall we\nstart at' })))

    expect(getRow()).toHaveAccessibleName(/Draft: Shall we start at/)
  })
})

test('a phone that could miss an SOS gets a warning that opens the readiness check', async () => {
  const phone = await world.addPhone({ name: 'Giulia' })
  await world.createGroup('Alta Via 1', [phone])
  phone.platform.permissions.setStatus('notifications', 'blocked')
  await phone.restart()
  await world.show(phone)

  await world.press(/You could miss an SOS/)

  expect(screen.getByRole('heading', { name: 'SOS readiness' })).toBeOnTheScreen()
})

test.each([
  [true, true, 'Internet + Radio. Messages take the best route'],
  [true, false, 'Internet. No tracker connected'],
  [false, true, 'Radio. No internet. Short messages only'],
  [false, false, 'No connection. Messages wait and send later']
])('with internet %s and tracker %s the strip reads "%s"', async (hasInternet, tracker, expectedLabel) => {
  await world.show(await world.addPhone({ name: 'Giulia', hasInternet, tracker }))

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen()
})
