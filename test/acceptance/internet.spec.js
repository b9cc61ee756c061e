// Whole app runtimes against the real server, PostgreSQL and Redis. Check 2 is in test/browser/.
import { createRealClock } from '../../dev/fakes/clock'
import { createNodeTransport } from '../../dev/nodeTransport'
import { queryDatabase, startServer } from '../../dev/server'
import { createWorld } from '../../dev/world'
import { describeMessage } from '../../src/i18n'
import { parseInvite } from '../../src/protocol/invite'
import { selectHasInternet } from '../../src/store/connectivity'
import { createGroup, getInviteLink } from '../../src/store/groups'
import { selectChatList } from '../../src/store/messages'
import { sendQuickMessage, sendText } from '../../src/store/outbox'
import { completeOnboarding } from '../../src/store/profile'
import { fromBase64url } from '../../src/tools/bytes'
import { readLastMessage, readLastReach } from '../support/groups'

let server
let world
let seed = 0

beforeAll(async () => {
  server = await startServer()
})
afterAll(() => server.stop())

beforeEach(() => {
  // The seed differs between tests, because they share the server's database.
  seed += 1
  world = createWorld({ seed, clock: createRealClock(), transport: createNodeTransport(server.origin) })
})
afterEach(() => world.stop())

async function createPair() {
  const anna = await world.addPhone({ name: 'Anna' })
  const bruno = await world.addPhone({ name: 'Bruno', language: 'it' })
  return { anna, bruno, groupId: await world.createGroup('Via Test', [anna, bruno]) }
}

const waitUntilReached = (phone, groupId) =>
  world.clock.runUntil(async () => (await readLastReach(phone, groupId)) === '1/1')

test('check 1: a fresh install creates a group that is listed and has an invite link', async () => {
  const phone = await world.addPhone()
  await phone.dispatch(completeOnboarding({ displayName: 'Anna' }))

  const groupId = await phone.dispatch(createGroup('Via Test'))

  const link = phone.dispatch(getInviteLink(groupId))
  expect(phone.select(selectChatList).map(({ group }) => group.name)).toEqual(['Via Test'])
  expect(link.startsWith(`${server.origin}/join#`)).toBe(true)
  expect(parseInvite(link).invite).toMatchObject({ groupId, name: 'Via Test' })
})

test("check 3: a quick message arrives once, by internet, in the reader's language", async () => {
  const { anna, bruno, groupId } = await createPair()

  await anna.dispatch(sendQuickMessage(groupId, 'on_my_way'))
  await waitUntilReached(anna, groupId)

  const messages = await bruno.readMessages(groupId)
  expect(messages).toMatchObject([{ kind: 'quick', body: 'On my way', routes: ['internet'] }])
  expect(describeMessage(bruno.runtime.i18n.t, messages[0])).toBe('Sto arrivando')
})

test('check 6: a message is queued with no route, and sent when the internet returns', async () => {
  const { anna, bruno, groupId } = await createPair()
  anna.setInternet(false)
  await world.clock.runUntil(() => !anna.select(selectHasInternet))

  await anna.dispatch(sendText(groupId, 'At the pass'))
  expect((await readLastMessage(anna, groupId)).state).toBe('queued')

  anna.setInternet(true)
  await waitUntilReached(anna, groupId)
  expect((await readLastMessage(anna, groupId)).state).toBe('sent')
  expect(await bruno.readBodies(groupId)).toEqual(['At the pass'])
})

test("check 7: the server's database holds ciphertext, and no text or name", async () => {
  const { anna, groupId } = await createPair()

  const { id } = await anna.dispatch(sendText(groupId, 'Meet at Rifugio Averau'))
  await waitUntilReached(anna, groupId)

  const tables = await queryDatabase(server.databaseUrl, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
  const rowsByTable = await Promise.all(
    tables.map(({ tablename }) => queryDatabase(server.databaseUrl, `SELECT * FROM "${tablename}"`))
  )
  const rows = rowsByTable.flat()
  const ciphertexts = rows.filter((row) => row.ciphertext).map((row) => Buffer.from(fromBase64url(row.ciphertext)))
  expect(rows).toContainEqual(expect.objectContaining({ message_id: id, ciphertext: expect.any(String) }))
  expect(JSON.stringify(rows) + ciphertexts.join()).not.toMatch(/Rifugio|Averau|Bruno|Via Test/)
})
