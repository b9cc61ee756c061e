import { removeContact, saveContact, selectContacts, textContacts } from '../../src/store/contacts'
import { getFreshPosition } from '../../src/store/location'
import { HOUR_MS } from '../../src/tools/durations'
import { createSosGroup } from '../support/sos'

const MAMMA = { name: 'Mamma', phone: '+393331234567' }
const DAVIDE = { name: 'Davide', phone: '+491711234567' }

async function createPhoneWith(...contacts) {
  const { anna, clock } = await createSosGroup({ anna: {} })
  for (const contact of contacts) await anna.dispatch(saveContact(contact))
  return { anna, clock }
}

const getSmsUrl = (phone) => decodeURIComponent(phone.platform.links.openedUrls[0])

it('keeps the contacts across a restart', async () => {
  const { anna } = await createPhoneWith(MAMMA, DAVIDE)

  await anna.restart()

  expect(anna.select(selectContacts)).toMatchObject([MAMMA, DAVIDE])
})

it('edits a contact in place', async () => {
  const { anna } = await createPhoneWith(MAMMA, DAVIDE)

  await anna.dispatch(saveContact({ ...anna.select(selectContacts)[0], name: 'Mum' }))

  expect(anna.select(selectContacts)).toMatchObject([{ ...MAMMA, name: 'Mum' }, DAVIDE])
})

it('removes a contact', async () => {
  const { anna } = await createPhoneWith(MAMMA, DAVIDE)

  await anna.dispatch(removeContact(anna.select(selectContacts)[0].id))

  expect(anna.select(selectContacts)).toMatchObject([DAVIDE])
})

it('rejects a number that is already saved in another notation', async () => {
  const { anna } = await createPhoneWith(MAMMA)

  await expect(anna.dispatch(saveContact({ name: 'Mum', phone: '333 123 4567' }))).rejects.toThrow('duplicate')
})

it('rejects a sixth contact', async () => {
  const contacts = [1, 2, 3, 4, 5].map((digit) => ({ name: `Friend ${digit}`, phone: `333 765 432${digit}` }))
  const { anna } = await createPhoneWith(...contacts)

  await expect(anna.dispatch(saveContact(MAMMA))).rejects.toThrow('MAX_CONTACT_COUNT')
})

it('does not list a contact that could not be written', async () => {
  const { anna } = await createPhoneWith()
  anna.platform.disk.isFull = true

  await expect(anna.dispatch(saveContact(MAMMA))).rejects.toThrow()

  expect(anna.select(selectContacts)).toEqual([])
})

describe('the SMS', () => {
  it('is addressed to every contact and says when there is no position', async () => {
    const { anna } = await createPhoneWith()

    await anna.dispatch(textContacts([MAMMA, DAVIDE]))

    expect(getSmsUrl(anna)).toBe(
      'sms:+393331234567,+491711234567?body=SOS. I need help. Call 112 (mountain rescue).\nMy position is not available.\nAnna'
    )
  })

  it('gives the age of an old position', async () => {
    const { anna, clock } = await createPhoneWith()
    await anna.dispatch(getFreshPosition())
    await clock.advance(2 * HOUR_MS)

    await anna.dispatch(textContacts([MAMMA]))

    expect(getSmsUrl(anna)).toMatch(/My last known position \(2\sh ago\): 46\.543210,12\.123450/)
  })
})
