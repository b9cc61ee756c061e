import { draftSaved } from '../../../src/store/drafts'
import { createGroup, getInviteLink, groupMuted, MUTED_FOREVER, selectGroups } from '../../../src/store/groups'
import { shareLocation } from '../../../src/store/location'
import { sendQuickMessage, sendText } from '../../../src/store/outbox'
import { startSos } from '../../../src/store/sos'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/tools/durations'
import { createFakeCamera } from '../../fakes/camera'
import { createAltaVia } from '../../sampleData'
import { defineScenes } from '../defineScenes'

const LONG_GROUP_NAME = 'Traumpfad München–Venedig, Sommer 2027 🥾'
const LONG_MEMBER_NAME = 'Maximilian Oberhollenzer'

/** Giulia and one other member in a new group, whose last message is `ageMs` old. */
async function addChat({ world, giulia, name, memberName, ageMs, send }) {
  const member = await world.addPhone({ name: memberName })
  const groupId = await world.createGroup(name, [giulia, member])
  giulia.setClockOffset(-ageMs)
  await send(member, groupId)
  await world.clock.runUntil(
    async () => (await member.readMessages(groupId)).length === (await giulia.readMessages(groupId)).length
  )
  await world.clock.advance(1000)
  giulia.setClockOffset(0)
  member.kill()
  return groupId
}

async function addInvitedPhone({ world, language }, name = 'Alta Via 1') {
  const camera = createFakeCamera()
  const marco = await world.addPhone({ name: 'Marco' })
  const link = marco.dispatch(getInviteLink(await marco.dispatch(createGroup(name))))
  const giulia = await world.addPhone({ name: 'Giulia', language, adapters: { QrScanner: camera.QrScanner } })
  return { giulia, camera, link }
}

defineScenes({
  async 'list-empty'({ world, language, show }) {
    await show(await world.addPhone({ name: 'Giulia', language }))
  },

  async list({ world, language, show, capture }) {
    const giulia = await world.addPhone({ name: 'Giulia', language, tracker: true })
    const sendOwnText = (text) => (member, groupId) => giulia.dispatch(sendText(groupId, text))
    const sendTexts =
      (...texts) =>
      async (member, groupId) => {
        for (const text of texts) await member.dispatch(sendText(groupId, text))
      }
    const chats = [
      ['Selvaggio Blu', 'Luca', 59 * DAY_MS, sendOwnText('Boat is booked for Friday')],
      ['Sentiero Italia', 'Anna', 12 * DAY_MS, sendOwnText('Grazie a tutti, what a week!')],
      ['GTA Valle Maira', 'Paolo', 5 * DAY_MS, sendOwnText('Bus from Dronero at 7:40')],
      ['Ciclovia del Sole', 'Sara', DAY_MS, (member, groupId) => giulia.dispatch(sendQuickMessage(groupId, 'ok'))],
      ['Via Francigena 2027', 'Chiara', HOUR_MS, (member, groupId) => member.dispatch(shareLocation(groupId))],
      ['Alta Via 1', 'Marco', 0, sendTexts('Almost there', 'The view is unreal', 'Table for six at the hut!')]
    ]
    for (const [name, memberName, ageMs, send] of chats) await addChat({ world, giulia, name, memberName, ageMs, send })
    await show(giulia)
    await capture('both-routes')
    giulia.setInternet(false)
  },

  async 'list-states'({ world, language, show }) {
    const giulia = await world.addPhone({ name: 'Giulia', language })
    const sendManyTexts = async (member, groupId) => {
      for (let index = 0; index < 101; index++)
        await member.dispatch(sendText(groupId, 'Wer hat den Hüttenschlafsack vergessen?'))
    }
    const failedId = await giulia.dispatch(createGroup('Sentiero Italia'))
    const mutedId = await addChat({
      world,
      giulia,
      name: LONG_GROUP_NAME,
      memberName: LONG_MEMBER_NAME,
      ageMs: 0,
      send: sendManyTexts
    })
    giulia.dispatch(groupMuted({ groupId: mutedId, mutedUntil: MUTED_FOREVER }))
    giulia.setInternet(false)
    await giulia.dispatch(sendText(failedId, 'Anyone need gas from the shop?'))
    await world.clock.advance(25 * HOUR_MS)
    await giulia.dispatch(createGroup('Selvaggio Blu'))
    giulia.dispatch(
      draftSaved({ groupId: await giulia.dispatch(createGroup('Via degli Dei')), text: 'Shall we start at' })
    )
    await giulia.dispatch(sendText(await giulia.dispatch(createGroup('Alta Via 1')), 'Save us a table outside'))
    await show(giulia)
  },

  async 'list-sos'({ world, language, show }) {
    const { groupId, giulia, pierre } = await createAltaVia(world, { language })
    giulia.platform.backgroundService.setBatteryRestrictions({ isOptimized: true })
    await giulia.restart()
    await pierre.dispatch(startSos(groupId))
    await world.clock.advance(10_000)
    await show(giulia)
  },

  async create({ world, language, t, show, press, type, capture, scroll }) {
    const giulia = await world.addPhone({ name: 'Giulia', language })
    await show(giulia, 'CreateGroup')
    await press(t('common:createGroup.action'))
    await capture('no-name')
    await type(t('common:createGroup.nameLabel'), 'Alta Via 1')
    await capture('named')
    await press(t('common:createGroup.action'))
    await capture('invite')
    const marco = await world.addPhone({ name: 'Marco' })
    await world.invite(giulia.select(selectGroups)[0].id, giulia, marco)
    await world.clock.advance(1000)
    await press(t('common:invite.copy'))
    await scroll()
  },

  async join(tools) {
    const { t, show, press, type, capture } = tools
    const { giulia, camera, link } = await addInvitedPhone(tools)
    await show(giulia, 'Join')
    await capture('scanning')
    camera.show(link)
    await capture('confirm')
    await press(t('common:actions.notNow'))
    camera.show('WIFI:S:Rifugio Averau;;')
    await capture('invalid')
    await press(t('common:actions.close'))
    await press(t('common:join.paste'))
    await type(t('common:join.linkLabel'), link.slice(0, 120))
    await press(t('common:actions.continue'))
  },

  async 'join-link'(tools) {
    const { giulia, link } = await addInvitedPhone(tools, LONG_GROUP_NAME)
    giulia.platform.links.setInitialUrl(link)
    await tools.show(giulia)
  },

  async 'join-camera'(tools) {
    const { giulia } = await addInvitedPhone(tools)
    giulia.platform.permissions.setPromptAnswer('camera', 'denied')
    for (const status of ['denied', 'blocked']) {
      giulia.platform.permissions.setStatus('camera', status)
      await tools.show(giulia, 'Join')
      await tools.capture(status)
    }
    giulia.platform.permissions.setStatus('camera', 'unavailable')
    await tools.show(giulia, 'Join')
  },

  async info({ world, language, t, show, press, scroll, capture }) {
    const { groupId, giulia, marco, hans } = await createAltaVia(world, { language, trackers: ['giulia', 'marco'] })
    hans.sendText('Fresh water below the saddle.')
    await world.clock.advance(7 * MINUTE_MS)
    await marco.dispatch(shareLocation(groupId))
    await world.clock.advance(5 * MINUTE_MS)
    await show(giulia, 'GroupInfo', { groupId })
    await capture('top')
    await press(t('common:groupInfo.mute.title'))
    await capture('mute')
    await press(t('common:groupInfo.mute.options.eightHours'))
    await scroll()
    await capture('end')
    await press(t('common:leave.action'))
  },

  async 'info-alone'({ world, language, show }) {
    const giulia = await world.addPhone({ name: LONG_MEMBER_NAME, language })
    await show(giulia, 'GroupInfo', { groupId: await giulia.dispatch(createGroup(LONG_GROUP_NAME)) })
  },

  async 'info-30-members'({ world, language, show, scroll }) {
    const giulia = await world.addPhone({ name: 'Giulia', language })
    const groupId = await giulia.dispatch(createGroup('Via Francigena 2027'))
    const names = ['Anna', 'Bruno', 'Chloé', LONG_MEMBER_NAME, 'Émile', '🦊 Fox']
    for (let index = 0; index < 29; index++) {
      const phone = await world.addPhone({ name: names[index % names.length] })
      await world.invite(groupId, giulia, phone)
      await world.clock.advance(1000)
      phone.kill()
    }
    await show(giulia, 'GroupInfo', { groupId })
    await scroll(300)
  },

  async 'leave-offline'({ world, language, t, show, press, capture }) {
    const { groupId, giulia } = await createAltaVia(world, { language })
    giulia.setInternet(false)
    await show(giulia, 'GroupInfo', { groupId })
    await press(t('common:leave.action'))
    await capture('no-sos')
    await giulia.dispatch(startSos(groupId))
  }
})
