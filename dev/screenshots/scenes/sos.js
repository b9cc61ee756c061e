import { saveContact } from '../../../src/store/contacts'
import { selectGroup } from '../../../src/store/groups'
import { getFreshPosition } from '../../../src/store/location'
import { sendQuickMessage, sendText } from '../../../src/store/outbox'
import { cancelSos, startSos } from '../../../src/store/sos'
import { MINUTE_MS, SECOND_MS } from '../../../src/tools/durations'
import { defineScenes } from '../defineScenes'

const OWN_POSITION = { lat: 46.49962, lon: 12.04058, altitude: 2413, accuracy: 6 }
const CASUALTY_POSITION = { lat: 46.5039, lon: 12.04617, altitude: 2288, accuracy: 9 }
const LONG_NAME = 'Maximiliane Hohenzollern'
const CONTACTS = [
  { name: 'Mamma', phone: '333 123 4567' },
  { name: 'Davide', phone: '+39 347 765 4321' },
  { name: LONG_NAME, phone: '+49 171 1234567' },
  { name: 'Rifugio Averau', phone: '+39 0436 867938' },
  { name: 'Léa', phone: '+33 6 12 34 56 78' }
]

/** Giulia, whose phone is shown, in a group with `names`. Those in `radioNames` have a tracker, and then so does she. */
async function createTrip({ world, language }, { names = ['Marco', 'Pierre'], radioNames = [] } = {}) {
  const giulia = await world.addPhone({ name: 'Giulia', language, tracker: radioNames.length > 0 })
  const others = []
  for (const name of names) others.push(await world.addPhone({ name, tracker: radioNames.includes(name) }))
  const groupId = await world.createGroup('Alta Via 1', [giulia, ...others])
  giulia.platform.location.setPosition(OWN_POSITION)
  for (const phone of others) {
    phone.platform.location.setPosition(CASUALTY_POSITION)
    if (phone.tracker) phone.setInternet(false)
  }

  async function raiseSos(phone, elapsedMs = 22 * SECOND_MS) {
    await world.clock.runUntil(phone.dispatch(getFreshPosition()))
    await phone.dispatch(startSos(groupId))
    await world.clock.advance(elapsedMs)
  }
  const getParams = (phone) => ({ groupId, memberId: phone.select(selectGroup, groupId).memberId })
  return { giulia, others, groupId, raiseSos, getParams, clock: world.clock }
}

async function addContacts(phone, contactCount) {
  for (const contact of CONTACTS.slice(0, contactCount)) await phone.dispatch(saveContact(contact))
}

defineScenes({
  async 'sos-idle'(tools) {
    const { giulia, groupId, clock } = await createTrip(tools)
    await tools.show(giulia, 'Sos', { groupId })
    await clock.advance(SECOND_MS)
    await tools.capture('top')
    await tools.scroll(420)
  },

  async 'sos-idle-no-fix'(tools) {
    const { giulia, groupId, clock } = await createTrip(tools)
    giulia.platform.location.setPosition(null)
    await tools.show(giulia, 'Sos', { groupId })
    await tools.capture('locating')
    await clock.advance(25 * SECOND_MS)
    await tools.scroll(400)
  },

  async 'sos-idle-denied'(tools) {
    const { giulia, groupId } = await createTrip(tools, { names: [] })
    giulia.platform.permissions.setStatus('location', 'denied')
    giulia.setInternet(false)
    await tools.show(giulia, 'Sos', { groupId })
    await tools.capture('top')
    await tools.scroll()
  },

  async 'sos-idle-old-fix'(tools) {
    const { giulia, groupId, clock } = await createTrip(tools)
    await giulia.dispatch(getFreshPosition())
    await clock.advance(48 * MINUTE_MS)
    giulia.platform.location.setEnabled(false)
    await tools.show(giulia, 'Sos', { groupId })
    await clock.advance(SECOND_MS)
  },

  async 'sos-sent-by-holding'(tools) {
    const { giulia, groupId, clock } = await createTrip(tools)
    await tools.show(giulia, 'Sos', { groupId })
    await tools.hold(tools.t('sos:hold.send'), 3500)
    await clock.advance(5 * SECOND_MS)
  },

  async 'sos-active'(tools) {
    const { t, press, capture, scroll } = tools
    const trip = await createTrip(tools, {
      names: ['Marco', 'Lena', 'Inés', 'Hans', 'Pierre'],
      radioNames: ['Inés', 'Hans']
    })
    const { giulia, groupId, clock } = trip
    const [marco, lena, , , pierre] = trip.others
    await addContacts(giulia, 2)
    pierre.setInternet(false)
    await trip.raiseSos(giulia, 3 * MINUTE_MS + 22 * SECOND_MS)
    await tools.show(giulia, 'Sos', { groupId })
    await capture('top')

    await marco.dispatch(sendQuickMessage(groupId, 'on_my_way'))
    await lena.dispatch(sendQuickMessage(groupId, 'called_112'))
    await clock.advance(SECOND_MS)
    await marco.dispatch(sendText(groupId, 'Stay where you are. I am 15 minutes away.'))
    await clock.advance(5 * SECOND_MS)
    await scroll(200)
    await capture('answers')
    await press(t('sos:sms.open'))
    await scroll()
    await capture('texted')
    await press(t('sos:active.cancel'))
    await capture('confirm')
    await press(t('sos:active.cancel'))
    await clock.advance(MINUTE_MS)
    await capture('cancelled')
    await press(t('common:actions.done'))
  },

  async 'sos-no-route'(tools) {
    const { giulia, groupId, raiseSos } = await createTrip(tools)
    giulia.setInternet(false)
    await raiseSos(giulia, 12 * MINUTE_MS)
    await tools.show(giulia, 'Sos', { groupId })
    await tools.capture('top')
    await tools.scroll(400)
  },

  async 'sos-duty-cycle'(tools) {
    const { giulia, groupId, raiseSos } = await createTrip(tools, { radioNames: ['Marco'] })
    giulia.setInternet(false)
    giulia.tracker.setDutyCycleExceeded(true)
    await raiseSos(giulia)
    await tools.show(giulia, 'Sos', { groupId })
  },

  async 'sos-large-group'(tools) {
    const names = [LONG_NAME, ...Array.from({ length: 13 }, (_, index) => `Pilgrim ${index + 1}`)]
    const { giulia, others, groupId, raiseSos } = await createTrip(tools, { names })
    others.slice(8).forEach((phone) => phone.setInternet(false))
    await raiseSos(giulia)
    await tools.show(giulia, 'Sos', { groupId })
  },

  async incoming(tools) {
    const { t, press, scroll, capture } = tools
    const { giulia, others, groupId, raiseSos, getParams, clock } = await createTrip(tools, { radioNames: ['Pierre'] })
    const [marco, pierre] = others
    await raiseSos(pierre)
    await tools.show(giulia, 'Chat', { groupId })
    await capture('banner')
    await tools.open(giulia, 'SosIncoming', getParams(pierre))
    await capture('top')
    await marco.dispatch(sendQuickMessage(groupId, 'called_112'))
    await press(t('messages:quick.on_my_way'))
    await clock.advance(SECOND_MS)
    await scroll()
    await capture('answered')
    await pierre.dispatch(cancelSos())
    await clock.advance(MINUTE_MS)
  },

  async 'incoming-silent'(tools) {
    const { giulia, others, raiseSos, getParams, clock } = await createTrip(tools, { names: [LONG_NAME] })
    await raiseSos(others[0])
    others[0].kill()
    await clock.advance(25 * MINUTE_MS)
    await tools.show(giulia)
    await tools.capture('banner')
    await tools.open(giulia, 'SosIncoming', getParams(others[0]))
    await tools.capture('top')
    await tools.press(tools.t('sos:incoming.hide'))
  },

  async 'incoming-no-position'(tools) {
    const { giulia, others, raiseSos, getParams } = await createTrip(tools)
    others[1].platform.location.setPosition(null)
    await raiseSos(others[1])
    await tools.show(giulia, 'SosIncoming', getParams(others[1]))
  },

  async 'incoming-old-position'(tools) {
    const { giulia, others, raiseSos, getParams, clock } = await createTrip(tools)
    await others[1].dispatch(getFreshPosition())
    others[1].platform.location.setPosition(null)
    giulia.platform.permissions.setStatus('location', 'blocked')
    await clock.advance(40 * MINUTE_MS)
    await raiseSos(others[1])
    await tools.show(giulia, 'SosIncoming', getParams(others[1]))
  },

  async 'incoming-missing'(tools) {
    const { giulia, others, getParams } = await createTrip(tools)
    await tools.show(giulia, 'SosIncoming', getParams(others[1]))
  },

  async 'several-alerts'(tools) {
    const { giulia, others, groupId, raiseSos } = await createTrip(tools)
    for (const phone of [giulia, ...others]) await raiseSos(phone)
    await tools.show(giulia)
    await tools.capture('chat-list')
    await tools.open(giulia, 'Sos', { groupId })
  },

  async checklist(tools) {
    const { giulia, others, raiseSos, getParams } = await createTrip(tools)
    await tools.show(giulia, 'SosChecklist')
    await tools.capture('top')
    await tools.scroll(500)
    await tools.capture('questions')
    await raiseSos(others[1])
    await tools.show(giulia, 'SosChecklist', getParams(others[1]))
  },

  async contacts(tools) {
    const { t, press, type, capture, scroll } = tools
    const { giulia } = await createTrip(tools, { names: [] })
    await tools.show(giulia, 'Contacts')
    await capture('empty')
    await press(t('sos:contacts.add'))
    await capture('new')
    await type(t('sos:contacts.phone'), '333 12')
    await press(t('sos:contacts.save'))
    await capture('errors')
    await type(t('sos:contacts.name'), 'Mamma')
    await type(t('sos:contacts.phone'), '333 123 4567')
    await scroll()
    await capture('preview')
    await press(t('common:actions.back'))
    await capture('discard')
    await press(t('common:discard.keepEditing'))
    await press(t('sos:contacts.save'))
  },

  async 'contacts-full'(tools) {
    const { giulia } = await createTrip(tools, { names: [] })
    await addContacts(giulia, CONTACTS.length)
    await tools.show(giulia, 'Contacts')
    await tools.capture('list')
    await tools.press(LONG_NAME)
    await tools.capture('edit')
    await tools.press(tools.t('sos:contacts.remove'))
  }
})
