import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../test/support/screens'
import { createGroup, getInviteLink } from './store/groups'
import { sendText } from './store/outbox'

let world

beforeEach(() => {
  world = createScreenWorld()
})

afterEach(() => jest.mocked(console.warn).mockRestore?.())

const silenceWarnings = () => jest.spyOn(console, 'warn').mockImplementation(() => {})

async function createInviteLink() {
  const marco = await world.addPhone({ name: 'Marco' })
  return marco.dispatch(getInviteLink(await marco.dispatch(createGroup('Alta Via 1'))))
}

describe('an invite link', () => {
  test('that launched the app asks to join', async () => {
    const phone = await world.addPhone({ name: 'Giulia' })
    phone.platform.links.setInitialUrl(await createInviteLink())

    await world.show(phone)

    expect(screen.getByText('Join Alta Via 1?')).toBeOnTheScreen()
  })

  test('that arrives before onboarding asks to join afterwards', async () => {
    const phone = await world.addPhone()
    const link = await createInviteLink()
    await world.show(phone)

    await world.run(() => phone.platform.links.receiveUrl(link))
    expect(screen.getByText(/You are invited to Alta Via 1/)).toBeOnTheScreen()
    await world.type('What does your group call you?', 'Giulia')
    await world.press('Continue')
    await world.press('Get started')

    expect(screen.getByText('Join Alta Via 1?')).toBeOnTheScreen()
  })

  test('can be opened again after "Not now"', async () => {
    const phone = await world.addPhone({ name: 'Giulia' })
    const link = await createInviteLink()
    await world.show(phone)
    await world.run(() => phone.platform.links.receiveUrl(link))
    await world.press('Not now')
    expect(screen.getByText('No groups yet')).toBeOnTheScreen()

    await world.run(() => phone.platform.links.receiveUrl(link))

    expect(screen.getByText('Join Alta Via 1?')).toBeOnTheScreen()
  })
})

describe('a notification tap', () => {
  let giulia
  let groupId

  beforeEach(async () => {
    giulia = await world.addPhone({ name: 'Giulia' })
    const marco = await world.addPhone({ name: 'Marco' })
    groupId = await world.createGroup('Alta Via 1', [giulia, marco])
    giulia.platform.appState.setActive(false)
    await marco.dispatch(sendText(groupId, 'Lunch at Averau?'))
    await world.clock.runUntil(() => giulia.platform.notifications.listDisplayed().length > 0)
    giulia.platform.appState.setActive(true)
  })

  test('before the screens are mounted opens the chat', async () => {
    const { notifications } = giulia.platform
    notifications.press(notifications.listDisplayed()[0].id)

    await world.show(giulia)

    expect(screen.getByRole('button', { name: 'Open SOS' })).toBeOnTheScreen()
  })

  test('returns to a chat that is already in the stack', async () => {
    await world.show(giulia, 'Chat', { groupId })
    await world.open(giulia, 'GroupInfo', { groupId })

    await world.open(giulia, 'Chat', { groupId })
    await world.press('Back')

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen()
  })
})

describe('a storage failure at start', () => {
  let phone

  beforeEach(async () => {
    silenceWarnings()
    phone = await world.addPhone({ name: 'Giulia' })
    await phone.dispatch(createGroup('Alta Via 1'))
    phone.platform.secureStorage.setReadable(false)
    await phone.restart()
    await world.show(phone)
  })

  test('loses no data once a retry succeeds', async () => {
    phone.platform.secureStorage.setReadable(true)

    await world.press('Try again')

    expect(screen.getByText('Alta Via 1')).toBeOnTheScreen()
  })

  test('reports a retry that fails', async () => {
    await world.press('Try again')

    expect(screen.getByText('It still does not work.')).toBeOnTheScreen()
  })

  test('still offers the emergency call', async () => {
    await world.press('In an emergency, call 112')

    expect(phone.platform.links.openedUrls).toEqual(['tel:112'])
  })
})

test('a full disk shows a banner until a write succeeds', async () => {
  silenceWarnings()
  const phone = await world.addPhone({ name: 'Giulia' })
  await world.show(phone, 'Settings')
  phone.platform.disk.isFull = true

  await world.press(/Usage statistics/, 'switch')
  expect(screen.getByText(/Cordata cannot save/)).toBeOnTheScreen()

  phone.platform.disk.isFull = false
  await world.press(/Usage statistics/, 'switch')
  expect(screen.queryByText(/Cordata cannot save/)).toBeNull()
})

test('after a render error the user returns to their groups', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  function BrokenScanner() {
    throw new Error('render failed')
  }
  const phone = await world.addPhone({ name: 'Giulia', adapters: { QrScanner: BrokenScanner } })
  await phone.dispatch(createGroup('Alta Via 1'))
  await world.show(phone, 'Join')
  consoleError.mockRestore()

  await world.press('Back to my groups')

  expect(screen.getByText('Alta Via 1')).toBeOnTheScreen()
})
