import { parseInvite } from '../../src/protocol/invite'
import { getPhone, startPreview } from './preview'

// A cold Metro build takes minutes on a loaded machine.
jest.setTimeout(600_000)

const cleanups = []
let openPreview
let page

beforeAll(async () => {
  openPreview = await startPreview(cleanups)
})

beforeEach(async () => {
  page = await openPreview()
})

afterEach(() => page?.close())

afterAll(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup()
})

test('check 2: B scans the QR code on A’s screen and joins, and A’s message shows "reached 1/1"', async () => {
  const a = getPhone(page, 'Phone 1')
  const b = getPhone(page, 'Phone 2')
  await a.completeOnboarding('Giulia')
  await b.completeOnboarding('Marco')

  await a.createGroup('Via Test')
  expect(parseInvite(await a.decodeQrCode('Invite QR code')).invite.name).toBe('Via Test')

  await b.press('Join a group')
  await b.waitForText('Point the camera at the invite code')
  await b.press('Scan QR code')
  await b.waitForText('Join Via Test?')
  await b.press('Join group')
  await a.waitForText('Marco has joined')

  await a.press('Done')
  await a.sendText('Lunch at Rifugio Averau?')

  await b.waitForText('Lunch at Rifugio Averau?')
  expect(await a.findText(/^reached [1-9]/).textContent()).toBe('reached 1/1')
})

test('a companion on the Meshtastic app and an app member with no internet talk both ways', async () => {
  const phone = getPhone(page, 'Phone 1')
  const companion = getPhone(page, 'Companion')
  await phone.completeOnboarding('Giulia')
  await phone.press('Internet', 'checkbox')

  const trackerSuffix = (await phone.findText(/^Its tracker is/).textContent()).slice(-5, -1)
  await phone.press(/^Tracker$/)
  await phone.press(new RegExp(trackerSuffix, 'i'))
  await phone.press('Next')
  await phone.press('Next')
  await phone.press('Set up tracker')
  await phone.waitForText('Your tracker is ready')
  await phone.press('Done')
  await phone.press('Back')

  await phone.createGroup('Via Test')
  await phone.press('Radio channel for other apps')
  await phone.waitForText('Scan it in the Meshtastic app')
  await companion.press('Scan channel code')
  await phone.press('Back')
  await phone.press('Done')

  await companion.sendText('Fresh water below the saddle')
  await phone.waitForText('Fresh water below the saddle')
  await phone.waitForText('Radio only')

  await phone.sendText('Thanks, on my way')
  expect(await companion.findText('Thanks, on my way').textContent()).toMatch(/^{"b":"Thanks, on my way"/)
})
