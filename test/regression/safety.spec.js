import { saveContact, selectContacts, textContacts } from '../../src/store/contacts'
import { selectIncomingSosAlerts } from '../../src/store/sos'
import { MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { openNavigation } from '../../src/tools/externalLinks'
import { createSosGroup } from '../support/sos'

it('case 17: an SOS that the tracker already holds raises the alarm when the phone connects', async () => {
  const { anna, bruno, clock, raiseSos } = await createSosGroup({ anna: { tracker: true }, bruno: { tracker: true } })
  anna.setInternet(false)
  bruno.setInternet(false)
  bruno.kill()
  await raiseSos(anna)
  await clock.advance(30 * SECOND_MS)
  anna.tracker.powerOff()

  await bruno.restart()
  await clock.advance(MINUTE_MS)

  expect(bruno.select(selectIncomingSosAlerts)).toMatchObject([{ routes: ['radio'] }])
  expect(bruno.platform.notifications.history.filter(({ channel }) => channel === 'sos')).toHaveLength(1)
})

it('case 18: in German, Navigate has decimal points', async () => {
  const { anna, bruno, getAlert, raiseSos } = await createSosGroup({
    anna: { language: 'de' },
    bruno: { language: 'de' }
  })
  await raiseSos(anna)

  await openNavigation(bruno.platform, getAlert(bruno, anna).position, 'Anna')

  expect(bruno.platform.links.openedUrls).toEqual([expect.stringContaining('geo:46.543210,12.123450')])
})

it('case 18: in German, the SMS has decimal points', async () => {
  const { anna, raiseSos } = await createSosGroup({ anna: { language: 'de' } })
  await raiseSos(anna)

  await anna.dispatch(textContacts([{ phone: '+393331234567' }]))

  const url = decodeURIComponent(anna.platform.links.openedUrls[0])
  expect(url).toMatch(/Mein Standort um \d\d:\d\d: 46\.543210,12\.123450\n/)
  expect(url).toContain('https://maps.google.com/?q=46.543210,12.123450')
})

it.each([
  ['333 123 4567', '+393331234567'],
  ['0039 333-1234567', '+393331234567'],
  ['+49 (0)171 1234567', '+491711234567']
])('case 19: a contact typed as %s in Italy is saved as E.164', async (phone, expectedPhone) => {
  const { anna } = await createSosGroup({ anna: {} })

  await anna.dispatch(saveContact({ name: 'Mamma', phone }))

  expect(anna.select(selectContacts)).toMatchObject([{ name: 'Mamma', phone: expectedPhone }])
})
