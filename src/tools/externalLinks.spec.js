import { createFakeLinks } from '../../dev/fakes/links'
import { openDialer, openNavigation, openSmsComposer } from './externalLinks'

const POSITION = { lat: 46.54321, lon: 12.12345 }
const PHONES = ['+393331234567', '+491711234567']

const createPlatform = (os) => ({ config: { os }, links: createFakeLinks() })

describe('openNavigation', () => {
  it('opens a geo: URL on Android, with the label encoded', async () => {
    const platform = createPlatform('android')

    await openNavigation(platform, POSITION, 'Tom & Inés (guide)')

    expect(platform.links.openedUrls).toEqual([
      'geo:46.543210,12.123450?q=46.543210,12.123450(Tom%20%26%20In%C3%A9s%20%28guide%29)'
    ])
  })

  it('opens the default navigation app on iOS', async () => {
    const platform = createPlatform('ios')

    await openNavigation(platform, POSITION, 'Pierre')

    expect(platform.links.openedUrls).toEqual(['geo-navigation:///directions?destination=46.543210,12.123450'])
  })

  it('opens Apple Maps on an iOS version without a default navigation app', async () => {
    const platform = createPlatform('ios')
    platform.links.setUnhandledSchemes(['geo-navigation'])

    await openNavigation(platform, POSITION, 'Pierre')

    expect(platform.links.openedUrls).toEqual(['https://maps.apple.com/?ll=46.543210,12.123450&q=Pierre'])
  })

  it('rejects when no app handles the URL', async () => {
    const platform = createPlatform('android')
    platform.links.setUnhandledSchemes(['geo'])

    await expect(openNavigation(platform, POSITION, 'Pierre')).rejects.toThrow()
  })
})

it('opens the dialler with a tel: URL', async () => {
  const platform = createPlatform('ios')

  await openDialer(platform, '112')

  expect(platform.links.openedUrls).toEqual(['tel:112'])
})

it.each([
  ['android', PHONES, 'sms:+393331234567,+491711234567?body=A%20%26%20B%3F'],
  ['ios', PHONES, 'sms:/open?addresses=+393331234567,+491711234567&body=A%20%26%20B%3F'],
  ['ios', [PHONES[0]], 'sms:+393331234567&body=A%20%26%20B%3F']
])('opens the SMS composer on %s for %j', async (os, phones, expectedUrl) => {
  const platform = createPlatform(os)

  await openSmsComposer(platform, { phones, body: 'A & B?' })

  expect(platform.links.openedUrls).toEqual([expectedUrl])
})
