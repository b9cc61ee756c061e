import { selectMembers } from '../../src/store/members'
import { sendText } from '../../src/store/outbox'
import { MINUTE_MS } from '../../src/tools/durations'
import { addCompanion, BOTH_ROUTES, createGroupWorld, ONLINE, RADIO_ONLY, readLastReach } from '../support/groups'

async function createCompanionWorld(phoneOptions) {
  const groupWorld = await createGroupWorld(phoneOptions)
  const hans = addCompanion(groupWorld, groupWorld.phones[0])
  return { ...groupWorld, hans, settle: () => groupWorld.clock.advance(2 * MINUTE_MS) }
}

const listSeenBodies = (companion) => companion.messages.map(({ text }) => JSON.parse(text).b)

test("a companion's text appears as a radio sender's, under the node's name", async () => {
  const { phones, groupId, hans, settle } = await createCompanionWorld([RADIO_ONLY])
  const [anna] = phones

  hans.sendText('Fresh water below the saddle')
  await settle()
  hans.announceName()
  await settle()

  const [member] = anna.select(selectMembers, groupId)
  expect(member).toMatchObject({ source: 'radio', displayName: 'Hans' })
  expect(await anna.readMessages(groupId)).toMatchObject([
    { body: 'Fresh water below the saddle', senderId: member.memberId }
  ])
})

test("a companion's text that two members forward reaches the member without a tracker once", async () => {
  const { phones, groupId, hans, settle } = await createCompanionWorld([BOTH_ROUTES, BOTH_ROUTES, ONLINE])

  hans.sendText('Grüezi')
  await settle()

  expect(await phones[2].readBodies(groupId)).toEqual(['Grüezi'])
})

test('direct messages and the public channel never enter the group', async () => {
  const { phones, groupId, hans, settle } = await createCompanionWorld([RADIO_ONLY])
  const [anna] = phones

  hans.sendDirectMessage(anna.tracker, 'Private')
  hans.sendPublicText('Public')
  await settle()

  expect(await anna.readBodies(groupId)).toEqual([])
})

test('a silent companion is not part of the reached count', async () => {
  const { phones, groupId, hans, settle } = await createCompanionWorld([RADIO_ONLY, RADIO_ONLY])
  hans.sendText('Listening')
  await settle()

  await phones[0].dispatch(sendText(groupId, 'Ciao'))
  await settle()

  expect(await readLastReach(phones[0], groupId)).toBe('1/1')
})

test("a companion's reaction is a receipt", async () => {
  const { phones, groupId, hans, settle } = await createCompanionWorld([RADIO_ONLY, RADIO_ONLY])
  await phones[0].dispatch(sendText(groupId, 'Ciao'))
  await settle()

  hans.sendReaction(hans.messages[0].packetId, '👍')
  await settle()

  expect(await readLastReach(phones[0], groupId)).toBe('2/2')
})

test('a companion sees an internet text once when two forwarders cannot hear each other', async () => {
  const { mesh, phones, groupId, hans, settle } = await createCompanionWorld([BOTH_ROUTES, BOTH_ROUTES, ONLINE])
  hans.updateConfig('device', { role: 1 }) // CLIENT_MUTE: it relays nothing.
  mesh.setLink(phones[0].tracker, phones[1].tracker, null)
  await settle()
  hans.sendText('Listening')
  await settle()

  await phones[2].dispatch(sendText(groupId, 'From town'))
  await settle()

  expect(listSeenBodies(hans)).toEqual(['From town'])
})

test('a companion does not see the retransmission for a member who missed a text', async () => {
  const { clock, mesh, phones, groupId, hans, settle } = await createCompanionWorld([RADIO_ONLY, RADIO_ONLY])
  const [anna, bruno] = phones
  mesh.setInRange(bruno.tracker, false)
  await anna.dispatch(sendText(groupId, 'Once'))
  await settle()

  mesh.setInRange(bruno.tracker, true)
  await clock.advance(5 * MINUTE_MS)

  expect(await bruno.readBodies(groupId)).toEqual(['Once'])
  expect(listSeenBodies(hans)).toEqual(['Once'])
})
