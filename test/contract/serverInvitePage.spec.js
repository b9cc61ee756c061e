import { launchChromium } from '../../dev/screenshots/browser'
import { startServer } from '../../dev/server'

let server, browser, page

beforeAll(async () => {
  server = await startServer()
  browser = await launchChromium()
})

afterAll(async () => {
  await browser?.close()
  await server?.stop()
})

beforeEach(async () => {
  page = await browser.newPage({ locale: 'en-GB', permissions: ['clipboard-read', 'clipboard-write'] })
})

function encodeInvite(groupName) {
  return Buffer.from(JSON.stringify({ v: 1, n: groupName })).toString('base64url')
}

function openInvite(fragment) {
  return page.goto(`${server.origin}/join#${fragment}`, { waitUntil: 'networkidle' })
}

test('the group name is shown as text', async () => {
  const groupName = '<b>Höhenweg</b> 🏔'

  await openInvite(encodeInvite(groupName))

  expect(await page.locator('#group-name').innerText()).toBe(groupName)
})

test('the app link carries the payload without trailing punctuation', async () => {
  const payload = encodeInvite('Via Test')

  await openInvite(`${payload}.`)

  const appLink = await page.getByRole('link', { name: 'Open in Cordata' }).getAttribute('href')
  expect(appLink).toBe(`cordata://join#${payload}`)
})

test('the copy button copies the whole link', async () => {
  await openInvite(encodeInvite('Via Test'))

  await page.getByRole('button', { name: 'Copy invite link' }).click()

  await page.getByText('Link copied').waitFor()
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(page.url())
})

test('the page makes no request besides its own', async () => {
  const requestedUrls = []
  page.on('request', (request) => requestedUrls.push(request.url()))

  await openInvite(encodeInvite('Via Test'))

  expect(requestedUrls).toEqual([`${server.origin}/join`])
})

test('a truncated link is reported as not valid', async () => {
  await openInvite(encodeInvite('Via Test').slice(0, 12))

  expect(await page.getByRole('heading').innerText()).toBe('Invite not valid')
})
