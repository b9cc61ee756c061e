import { getRadioByteLength } from '../../src/protocol/payload'
import { encodeFrame } from '../../src/protocol/radioFrames'
import { selectConnectivity, selectRadioWaitReason } from '../../src/store/connectivity'
import { selectGroup } from '../../src/store/groups'
import { sendQuickMessage, sendText } from '../../src/store/outbox'
import { startSos } from '../../src/store/sos'
import { MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import {
  addCompanion,
  BOTH_ROUTES,
  createGroupWorld,
  OFFLINE,
  ONLINE,
  RADIO_ONLY,
  readLastMessage,
  readLastReach
} from '../support/groups'

const PRIVATE_PORT_NUMBER = 256

const listTexts = (mesh, phone) =>
  mesh.transmissions.filter(
    ({ port, transmitter, isRelay }) => port === 'text' && !isRelay && transmitter === phone.tracker
  )

test('case 7: a text that only a stranger relays is sent, and has reached 0/3', async () => {
  const { clock, mesh, phones, groupId } = await createGroupWorld([RADIO_ONLY, OFFLINE, OFFLINE, OFFLINE])
  const [anna] = phones
  mesh.addStranger({ name: 'Repeater' })

  await anna.dispatch(sendText(groupId, 'Anyone there?'))
  await clock.advance(5 * MINUTE_MS)

  expect((await readLastMessage(anna, groupId)).state).toBe('sent')
  expect(await readLastReach(anna, groupId)).toBe('0/3')
})

test('case 8: texts queued before a restart go out in order when the tracker reconnects', async () => {
  const { clock, phones, groupId } = await createGroupWorld([RADIO_ONLY, RADIO_ONLY])
  const [anna, bruno] = phones
  anna.platform.ble.setInRange(anna.tracker, false)
  await clock.advance(SECOND_MS)
  await anna.dispatch(sendText(groupId, 'First'))
  await anna.dispatch(sendText(groupId, 'Second'))
  await anna.restart()

  anna.platform.ble.setInRange(anna.tracker, true)
  await clock.advance(MINUTE_MS)

  expect(await bruno.readBodies(groupId)).toEqual(['First', 'Second'])
})

test('case 9: three quick messages in one second all go out on the text port and arrive', async () => {
  const { clock, mesh, phones, groupId } = await createGroupWorld([RADIO_ONLY, RADIO_ONLY])
  const [anna, bruno] = phones

  for (const quickKey of ['ok', 'on_my_way', 'stop']) await anna.dispatch(sendQuickMessage(groupId, quickKey))
  await clock.advance(MINUTE_MS)

  expect(await bruno.readBodies(groupId)).toEqual(["I'm OK", 'On my way', 'Stop'])
  expect(new Set(listTexts(mesh, anna).map(({ packetId }) => packetId)).size).toBe(3)
})

describe('case 10: the tracker refuses with DUTY_CYCLE_LIMIT', () => {
  async function createRefusedText() {
    const groupWorld = await createGroupWorld([RADIO_ONLY, RADIO_ONLY])
    const [anna, bruno] = groupWorld.phones
    anna.tracker.setDutyCycleExceeded(true)
    await anna.dispatch(sendText(groupWorld.groupId, 'Waiting'))
    await groupWorld.clock.advance(MINUTE_MS + SECOND_MS)
    return { ...groupWorld, anna, bruno }
  }

  test('the text stays queued and says why', async () => {
    const { anna, groupId } = await createRefusedText()

    expect(await readLastMessage(anna, groupId)).toMatchObject({ state: 'queued', isCancellable: true })
    expect(anna.select(selectRadioWaitReason)).toBe('dutyCycle')
  })

  test('a pending SOS is retried first', async () => {
    const { clock, anna, bruno, groupId } = await createRefusedText()
    await anna.dispatch(startSos(groupId))
    await clock.advance(10 * SECOND_MS)

    anna.tracker.setDutyCycleExceeded(false)
    await clock.advance(45 * SECOND_MS)

    expect((await bruno.readMessages(groupId)).map(({ kind }) => kind)).toEqual(['sos', 'text'])
  })
})

describe('case 11: text that is larger than it looks, with radio only', () => {
  test('the counter equals the size of the transmitted packet', async () => {
    const { clock, mesh, phones, groupId } = await createGroupWorld([RADIO_ONLY, RADIO_ONLY])
    const [anna, bruno] = phones
    const text = '"'.repeat(70)

    await anna.dispatch(sendText(groupId, text))
    await clock.advance(MINUTE_MS)

    expect(listTexts(mesh, anna)[0].payload).toHaveLength(getRadioByteLength(text))
    expect(await bruno.readBodies(groupId)).toEqual([text])
  })

  test('60 four-byte emoji wait for the internet and arrive whole', async () => {
    const { clock, phones, groupId } = await createGroupWorld([RADIO_ONLY, BOTH_ROUTES])
    const [anna, bruno] = phones
    const text = '🥾'.repeat(60)
    await anna.dispatch(sendText(groupId, text))
    await clock.advance(15 * MINUTE_MS)
    expect(await readLastMessage(anna, groupId)).toMatchObject({ state: 'queued', isTooLongForRadio: true })

    anna.setInternet(true)
    await clock.advance(MINUTE_MS)

    expect(await bruno.readBodies(groupId)).toEqual([text])
  })
})

test('case 14: away from the tracker with the phone locked, Radio drops, and the queue is sent on return', async () => {
  const { clock, phones, groupId } = await createGroupWorld([RADIO_ONLY, RADIO_ONLY])
  const [anna, bruno] = phones
  anna.platform.ble.setInRange(anna.tracker, false)
  await clock.advance(SECOND_MS)
  await anna.dispatch(sendText(groupId, 'Gone for water'))
  anna.platform.appState.setActive(false)
  await clock.advance(20 * MINUTE_MS)
  expect(anna.select(selectConnectivity).radio).toBe(false)

  anna.platform.ble.setInRange(anna.tracker, true)
  await clock.advance(MINUTE_MS)

  expect(anna.select(selectConnectivity).radio).toBe(true)
  expect(await bruno.readBodies(groupId)).toEqual(['Gone for water'])
})

test('case 20: three texts missed behind a ridge arrive once each, with their original time', async () => {
  const { clock, mesh, phones, groupId } = await createGroupWorld([RADIO_ONLY, RADIO_ONLY, RADIO_ONLY])
  const [anna, bruno] = phones
  mesh.setInRange(bruno.tracker, false)
  for (const text of ['One', 'Two', 'Three']) {
    await anna.dispatch(sendText(groupId, text))
    await clock.advance(6 * MINUTE_MS)
  }

  mesh.setInRange(bruno.tracker, true)
  await clock.advance(5 * MINUTE_MS)

  const originals = (await anna.readMessages(groupId)).map(({ body, createdAt }) => ({ body, createdAt }))
  expect(await bruno.readMessages(groupId)).toMatchObject(originals)
})

test('case 21: the original, a retransmission and a forwarded copy make one bubble and one notification', async () => {
  const { clock, mesh, phones, groupId } = await createGroupWorld([RADIO_ONLY, BOTH_ROUTES, BOTH_ROUTES, ONLINE])
  const [anna, bruno, carla] = phones
  bruno.platform.appState.setActive(false)
  await anna.dispatch(sendText(groupId, 'Storm at three'))
  await clock.advance(MINUTE_MS)
  const payload = JSON.parse(new TextDecoder().decode(listTexts(mesh, anna)[0].payload))
  const retransmission = encodeFrame(carla.select(selectGroup, groupId).memberId, [{ type: 'message', payload }])

  addCompanion({ mesh, groupId }, anna).sendData({ portnum: PRIVATE_PORT_NUMBER, payload: retransmission })
  await clock.advance(MINUTE_MS)

  const copies = mesh.transmissions.filter(({ payload: bytes }) => Buffer.from(bytes).equals(retransmission))
  expect(copies.flatMap(({ receivers }) => receivers)).toContain(bruno.tracker)
  expect(await bruno.readMessages(groupId)).toMatchObject([{ routes: ['internet', 'radio'] }])
  expect(bruno.platform.notifications.history).toHaveLength(1)
})
