import { sendText } from '../../src/store/outbox'
import { setStatsConsent } from '../../src/store/profile'
import { MINUTE_MS } from '../../src/tools/durations'
import { createGroupWorld, ONLINE } from '../support/groups'

async function createConsentWorld({ hasConsent }) {
  const { clock, server, phones, groupId } = await createGroupWorld([ONLINE])
  const [anna] = phones
  if (hasConsent) await anna.dispatch(setStatsConsent(true))
  const readEventsLater = async () => {
    await clock.advance(MINUTE_MS)
    return server.listStatsEvents()
  }
  return { anna, send: () => anna.dispatch(sendText(groupId, 'Ciao')), readEventsLater }
}

test('check 12: no event is sent by default, and events start with consent', async () => {
  const { anna, send, readEventsLater } = await createConsentWorld({ hasConsent: false })
  await send()
  expect(await readEventsLater()).toEqual([])

  await anna.dispatch(setStatsConsent(true))
  await send()

  expect(await readEventsLater()).toEqual([{ name: 'message_sent' }])
})

test('withdrawing consent drops the buffered events', async () => {
  const { anna, send, readEventsLater } = await createConsentWorld({ hasConsent: true })
  await send()

  await anna.dispatch(setStatsConsent(false))
  await anna.dispatch(setStatsConsent(true))

  expect(await readEventsLater()).toEqual([])
})

test('an event that cannot be sent is dropped', async () => {
  const { anna, send, readEventsLater } = await createConsentWorld({ hasConsent: true })
  anna.setInternet(false)
  await send()
  await readEventsLater()

  anna.setInternet(true)

  expect(await readEventsLater()).toEqual([])
})
