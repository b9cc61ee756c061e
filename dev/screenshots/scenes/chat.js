import { createGroup, leaveGroup } from '../../../src/store/groups'
import { shareLocation } from '../../../src/store/location'
import { sendLocationMessage, sendQuickMessage, sendText } from '../../../src/store/outbox'
import { cancelSos, startSos } from '../../../src/store/sos'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/tools/durations'
import { createAltaVia, SAMPLE_POSITIONS } from '../../sampleData'
import { receiveFromUnknownMember } from '../../unknownMember'
import { defineScenes } from '../defineScenes'

const LONG_TEXT =
  'The ferrata is closed after the rockfall, so we go down to Passo Giau, take the bus at 16:10 and walk up to the ' +
  'hut from the other side. Tell the warden that we will be late for dinner.'

const CROWD_NAMES = (
  'Maximiliane von Habsburg,Jean-Baptiste Delacroix,María de los Ángeles,Anna,Bruno,Chiara,Davide,Elke,Fabio,Greta,' +
  'Hugo,Irene,Jonas,Katia,Luca,Marta,Nils,Olga,Paolo,Quentin,Rosa,Sven,Teresa,Ugo,Vera,Walter,Ximena,Yann,Zoe'
).split(',')

/** The sample group, with `send(phone, actionCreator, …)`, `say(phone, text)` and `showChat()` for Giulia's phone. */
async function createChat({ world, language, show }, trackers) {
  const group = await createAltaVia(world, { language, trackers })
  const { groupId, giulia } = group

  async function send(phone, actionCreator, ...parameters) {
    await world.clock.runUntil(phone.dispatch(actionCreator(groupId, ...parameters)))
    await world.clock.advance(2 * MINUTE_MS)
  }

  return {
    ...group,
    send,
    say: (phone, text) => send(phone, sendText, text),
    showChat: () => show(giulia, 'Chat', { groupId })
  }
}

async function raiseSos({ world }, { groupId }, phone) {
  await phone.dispatch(startSos(groupId))
  await world.clock.advance(MINUTE_MS + 20 * SECOND_MS)
}

async function createCrowd({ world, language }) {
  const giulia = await world.addPhone({ name: 'Giulia', language })
  const others = []
  for (const name of CROWD_NAMES) others.push(await world.addPhone({ name }))
  const groupId = await world.createGroup('Via Francigena da Aosta a Roma, estate', [giulia, ...others])
  return { groupId, giulia, others }
}

defineScenes({
  async conversation(tools) {
    const { world, press, capture } = tools
    const { giulia, marco, lena, pierre, hans, send, say, showChat } = await createChat(tools, [
      'giulia',
      'marco',
      'lena'
    ])
    await showChat()
    await say(lena, 'Breakfast is at 7. See you downstairs.')
    await send(marco, shareLocation)
    hans.sendText('Fresh water below the saddle.')
    await world.clock.advance(3 * MINUTE_MS)
    pierre.setInternet(false)
    await say(giulia, 'Lunch at Rifugio Averau?')
    await send(lena, sendQuickMessage, 'on_my_way')
    await capture('messages')
    await press('Lunch at Rifugio Averau?')
  },

  async empty(tools) {
    const { giulia, showChat } = await createChat(tools)
    await showChat()
    await tools.capture('with-members')
    await tools.show(giulia, 'Chat', { groupId: await giulia.dispatch(createGroup('Selvaggio Blu')) })
  },

  async unavailable(tools) {
    const { giulia, showChat } = await createChat(tools)
    let endLock
    const lock = new Promise((resolve) => (endLock = resolve))
    const database = giulia.dispatch((dispatch, getState, context) => context.database)
    database.snapshot(() => lock)
    database.close()
    await showChat()
    await tools.capture('loading')
    endLock()
  },

  async 'radio-only'(tools) {
    const { t, type, capture } = tools
    const chat = await createChat(tools, ['giulia', 'marco', 'lena', 'ines', 'pierre'])
    const { giulia, marco, ines, pierre, hans, send, say } = chat
    tools.world.phones.forEach((phone) => phone.setInternet(false))
    await chat.showChat()
    await say(marco, 'No signal past the saddle.')
    await say(ines, 'Clouds coming in fast from the west.')
    await send(giulia, sendQuickMessage, 'ok')
    await raiseSos(tools, chat, pierre)
    hans.sendText('The hut has a phone. Calling 112 for him now.')
    await tools.world.clock.advance(20 * SECOND_MS)
    await type(t('chat:composer.label'), 'Pierre, stay where you are. I am 15 minutes away with the first aid kit.')
    await capture('sos')
    await type(t('chat:composer.label'), LONG_TEXT)
  },

  async sos(tools) {
    const { world, capture } = tools
    const chat = await createChat(tools)
    const { giulia, pierre, lena } = chat
    await chat.showChat()
    await raiseSos(tools, chat, lena)
    await lena.dispatch(cancelSos())
    await world.clock.advance(MINUTE_MS)
    await capture('cancelled')
    pierre.platform.location.setPosition(null)
    await raiseSos(tools, chat, pierre)
    pierre.kill()
    await world.clock.advance(20 * MINUTE_MS)
    await capture('silent')
    await raiseSos(tools, chat, giulia)
  },

  async location(tools) {
    const { world, t, press, capture } = tools
    const { giulia, marco, ines, send, showChat } = await createChat(tools)
    await showChat()
    giulia.platform.location.setFixDelay(15 * SECOND_MS)
    await press(t('chat:composer.sendLocation'))
    await capture('locating')
    await world.clock.advance(2 * MINUTE_MS)
    await capture('own')
    await send(ines, sendLocationMessage, null)
    await send(marco, sendLocationMessage, { ...SAMPLE_POSITIONS.marco, at: world.clock.now() - 38 * MINUTE_MS })
    await capture('unavailable')
    await tools.hold(t('messages:locationUnavailable'), SECOND_MS)
  },

  async 'location-denied'(tools) {
    const { giulia, marco, say, showChat } = await createChat(tools)
    giulia.platform.permissions.setStatus('location', 'blocked')
    await showChat()
    await say(marco, 'Where are you?')
    await tools.press(tools.t('chat:composer.sendLocation'))
  },

  async offline(tools) {
    const { world, t, press, capture } = tools
    const { giulia, marco, say, showChat } = await createChat(tools)
    await showChat()
    await say(marco, 'The shop closes at six.')
    giulia.setInternet(false)
    await say(giulia, 'Anyone need gas from the shop?')
    world.stop()
    await world.clock.advance(24 * HOUR_MS)
    await giulia.restart()
    await showChat()
    await say(giulia, 'Save us a table outside')
    await capture('messages')
    await press('Save us a table outside')
    await capture('queued-details')
    await press(t('common:actions.close'))
    await tools.hold('Anyone need gas from the shop?', SECOND_MS)
  },

  async 'radio-waiting'(tools) {
    const { giulia, marco, say, showChat } = await createChat(tools, ['giulia', 'marco'])
    await showChat()
    marco.setInternet(false)
    await say(giulia, LONG_TEXT)
    await tools.capture('internet-only')
    giulia.setInternet(false)
    await say(giulia, LONG_TEXT)
    giulia.tracker.setDutyCycleExceeded(true)
    await say(giulia, 'Change of plan: Passo Giau')
  },

  async 'radio-notice'(tools) {
    const { giulia, marco, say, showChat } = await createChat(tools, ['giulia', 'marco'])
    giulia.tracker.updateConfig('lora', { modemPreset: 4 })
    await tools.world.clock.advance(MINUTE_MS)
    await showChat()
    await say(marco, 'Radio check. Can you hear me?')
  },

  async unread(tools) {
    const { world, t, press, capture } = tools
    const { giulia, marco, lena, ines, groupId, send, say, showChat } = await createChat(tools)
    await say(giulia, 'Going into the valley, no signal for a while.')
    giulia.setInternet(false)
    await say(marco, 'Forecast for tomorrow: https://meteo.example.org/dolomiti/cortina?day=2')
    await say(lena, LONG_TEXT)
    for (const text of ['Fine by me 👍', 'Who has the bus timetable?', 'I do', 'Tickets on board?', 'Yes, cash only']) {
      await say(text.endsWith('?') ? marco : ines, text)
    }
    await send(lena, sendQuickMessage, 'taking_break')
    await world.clock.runUntil(ines.dispatch(leaveGroup(groupId)))
    await world.clock.advance(HOUR_MS)
    giulia.setInternet(true)
    await world.clock.advance(MINUTE_MS)
    await showChat()
    await capture('marker')
    await press(t('chat:list.jumpToLatest'))
    await capture('latest')
    await press(`${t('messages:quick.taking_break')}, `)
    await capture('late-details')
    await press(t('common:actions.close'))
    giulia.platform.appState.setActive(false)
    for (const text of [LONG_TEXT, 'Bus is here', LONG_TEXT, 'We are on it', LONG_TEXT]) await say(marco, text)
    await tools.scroll()
    giulia.platform.appState.setActive(true)
  },

  async 'long-history'(tools) {
    const { world, show, scroll, capture } = tools
    const { groupId, giulia, marco, lena, showChat } = await createChat(tools)
    const authors = [marco, giulia, lena]
    async function sendKilometre(phone, index) {
      await phone.dispatch(sendText(groupId, `Kilometre ${index}, all well`))
      await world.clock.advance(index % 30 === 25 ? 12 * HOUR_MS : MINUTE_MS)
    }

    await showChat()
    for (let index = 1; index <= 150; index += 1) await sendKilometre(authors[index % authors.length], index)
    await showChat()
    await capture('latest')
    for (let stepCount = 0; stepCount < 8; stepCount += 1) await scroll(-400)
    await capture('second-page')
    await show(giulia)
    for (let index = 151; index <= 210; index += 1) await sendKilometre(marco, index)
    await showChat()
  },

  async burst(tools) {
    const { t, type, capture } = tools
    const { giulia, marco, ines, say, send, showChat } = await createChat(tools)
    for (const text of ['Where is everyone?', LONG_TEXT, 'Anyone?']) await say(marco, text)
    await showChat()
    await type(t('chat:composer.label'), LONG_TEXT)
    await capture('tall-composer')
    for (const phone of [marco, ines, giulia]) await send(phone, shareLocation)
    await say(ines, 'That is all of us')
    await tools.scroll(0)
  },

  async crowd(tools) {
    const { world, show, press, scroll, capture } = tools
    const { groupId, giulia, others } = await createCrowd(tools)
    await show(giulia, 'Chat', { groupId })
    await others[0].dispatch(sendText(groupId, 'Ok'))
    await others[1].dispatch(sendQuickMessage(groupId, 'need_water'))
    await others[2].dispatch(sendText(groupId, 'Donaudampfschifffahrtsgesellschaftskapitänsmützenabzeichen'))
    await receiveFromUnknownMember(giulia, groupId, 'Just joined, see you at the bridge')
    await world.clock.advance(MINUTE_MS)
    others.slice(0, 6).forEach((phone) => phone.setInternet(false))
    await world.clock.advance(48 * MINUTE_MS)
    await giulia.dispatch(sendText(groupId, 'Dinner is at 19:30'))
    await world.clock.advance(MINUTE_MS)
    await capture('messages')
    await press('Dinner is at 19:30')
    await capture('details')
    await scroll()
  },

  async limits(tools) {
    const { t, type, press, capture } = tools
    const { giulia, marco, say, showChat } = await createChat(tools)
    await showChat()
    await say(marco, 'Can you paste the route description?')
    await type(t('chat:composer.label'), `${LONG_TEXT} `.repeat(12))
    await capture('too-long')
    await type(t('chat:composer.label'), 'It is in the guide book, page 42')
    giulia.platform.disk.isFull = true
    await press(t('chat:composer.send'))
  }
})
