import jsQR from 'jsqr'
import { PNG } from 'pngjs'

import { buildBundle, launchChromium, startMetro } from '../../dev/screenshots/browser'
import { startBrowserGateway, startServer } from '../../dev/server'

// Long enough for a tracker's restart, which takes real time here.
const ACTION_TIMEOUT_MS = 90_000

/** Starts the real server, its gateway, Metro and Chromium. Each started part is added to `cleanups`. */
export async function startPreview(cleanups) {
  const server = await startServer()
  cleanups.push(server.stop)
  const gateway = await startBrowserGateway({ serverOrigin: server.origin })
  cleanups.push(gateway.stop)
  const metro = await startMetro()
  cleanups.push(metro.stop)
  const browser = await launchChromium()
  cleanups.push(() => browser.close())
  await buildBundle(metro.origin, 'dev/index')

  return async function openPreview() {
    const page = await browser.newPage({ viewport: { width: 1200, height: 1000 } })
    page.setDefaultTimeout(ACTION_TIMEOUT_MS)
    await page.goto(`${metro.origin}/preview?server=${server.origin}&gateway=${gateway.origin}&reload=off`)
    return page
  }
}

/** What a user can do with one phone of the preview, and with the controls under it. */
export function getPhone(page, label) {
  const column = page.getByRole('region', { name: label })
  const findText = (text) => column.getByText(text).filter({ visible: true }).last()

  const phone = {
    findText,
    press: (name, role = 'button') => column.getByRole(role, { name }).last().click(),
    type: (name, text) => column.getByRole('textbox', { name }).fill(text),
    waitForText: (text) => findText(text).waitFor(),

    async completeOnboarding(name) {
      await phone.type('What does your group call you?', name)
      await phone.press('Continue')
      await phone.press('Get started')
    },
    async createGroup(name) {
      await phone.press('Create group')
      await phone.type('Group name', name)
      await phone.press('Create group')
    },
    async sendText(text) {
      await phone.type('Message', text)
      await phone.press(/^Send$/)
    },
    /** Decodes the QR code with the accessible name `name` from a screenshot. */
    async decodeQrCode(name) {
      const { data, width, height } = PNG.sync.read(await column.getByRole('img', { name }).screenshot())
      return jsQR(new Uint8ClampedArray(data), width, height)?.data
    }
  }
  return phone
}
