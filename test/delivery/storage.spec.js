import { deleteAllData, selectAppStatus } from '../../src/store/app'
import { GROUP_TABLES } from '../../src/store/db/schema'
import { draftSaved, selectDraft } from '../../src/store/drafts'
import { leaveGroup, selectGroups } from '../../src/store/groups'
import { sendText } from '../../src/store/outbox'
import { selectIsOnboarded } from '../../src/store/profile'
import { SECOND_MS } from '../../src/tools/durations'
import { createGroupWorld, OFFLINE, ONLINE } from '../support/groups'

async function createChat(options = ONLINE) {
  const groupWorld = await createGroupWorld([options, ONLINE])
  const [anna] = groupWorld.phones
  await anna.dispatch(sendText(groupWorld.groupId, 'Secret plan'))
  await groupWorld.clock.advance(SECOND_MS)
  return { ...groupWorld, anna }
}

async function countGroupRows(phone) {
  const rowsByTable = await Promise.all(GROUP_TABLES.map((table) => phone.query(`SELECT 1 FROM ${table}`)))
  return rowsByTable.flat().length
}

afterEach(() => jest.restoreAllMocks())

test('a failed read of the persisted state overwrites nothing', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const { clock, anna, groupId } = await createChat()
  anna.platform.keyValueStorage.setReadable(false)
  await anna.restart()
  await clock.advance(10 * SECOND_MS)
  expect(anna.select(selectAppStatus)).toBe('storageFailure')

  anna.platform.keyValueStorage.setReadable(true)
  await anna.runtime.start()

  expect(anna.select(selectGroups).map(({ id }) => id)).toEqual([groupId])
})

test('persisted values are encrypted', async () => {
  const { clock, anna, groupId } = await createChat()
  anna.dispatch(draftSaved({ groupId, text: 'Unsent words' }))
  await clock.advance(0)

  const values = [...anna.platform.keyValueStorage.values.values()]

  expect(values.map((value) => value + Buffer.from(value, 'base64url')).join()).not.toMatch(/Unsent|Alta Via|Anna/)
})

test('a draft is stored without waiting for a timer', async () => {
  const { clock, anna, groupId } = await createChat()
  anna.dispatch(draftSaved({ groupId, text: 'Unsent words' }))
  await clock.advance(0)

  await anna.restart()

  expect(anna.select(selectDraft, groupId)).toBe('Unsent words')
})

test('keychain items left by an earlier install are wiped', async () => {
  const { anna, groupId } = await createChat()
  anna.kill()
  await anna.platform.keyValueStorage.clear()
  await anna.platform.database.delete()

  await anna.restart()

  expect([...anna.platform.secureStorage.values.keys()].join()).not.toContain(groupId)
})

test('data restored without its keys starts fresh', async () => {
  const { anna } = await createChat()
  anna.kill()
  await anna.platform.secureStorage.clear()

  await anna.restart()

  expect([anna.select(selectAppStatus), anna.select(selectIsOnboarded)]).toEqual(['ready', false])
})

test('leaving a group deletes its rows and keys', async () => {
  const { clock, anna, groupId } = await createChat()

  await clock.runUntil(anna.dispatch(leaveGroup(groupId)))

  expect(await countGroupRows(anna)).toBe(0)
  expect([...anna.platform.secureStorage.values.keys()].join()).not.toContain(groupId)
})

test.each([1, 2, 3, 4, 5])(
  'leaving that is killed at write %d ends with the group whole or gone',
  async (writeNumber) => {
    const { clock, anna, groupId } = await createChat(OFFLINE)
    let writeCount = 0
    anna.platform.disk.onWrite = () => (writeCount += 1) === writeNumber && anna.kill()
    anna.dispatch(leaveGroup(groupId))
    await clock.advance(SECOND_MS)

    await anna.restart()
    await clock.advance(SECOND_MS)

    const outcome = { groupCount: anna.select(selectGroups).length, bodies: await anna.readBodies(groupId) }
    expect([
      { groupCount: 1, bodies: ['Secret plan'] },
      { groupCount: 0, bodies: [] }
    ]).toContainEqual(outcome)
  }
)

test('leaving with no route reports that the group was not told', async () => {
  const { clock, anna, groupId } = await createChat(OFFLINE)

  expect(await clock.runUntil(anna.dispatch(leaveGroup(groupId)))).toEqual({ isGroupInformed: false })
})

describe('deleting all data', () => {
  test('leaves no group, row or earlier secret, also after a restart', async () => {
    const { clock, anna } = await createChat()
    const secretsBefore = [...anna.platform.secureStorage.values.values()].filter((value) => value.startsWith('{'))

    await clock.runUntil(anna.dispatch(deleteAllData()))
    await anna.restart()

    expect([anna.select(selectIsOnboarded), anna.select(selectGroups), await countGroupRows(anna)]).toEqual([
      false,
      [],
      0
    ])
    expect([...anna.platform.secureStorage.values.values()].filter((value) => secretsBefore.includes(value))).toEqual(
      []
    )
  })

  test("removes the device's record from the server", async () => {
    const { clock, server, anna } = await createChat()

    await clock.runUntil(anna.dispatch(deleteAllData()))
    await clock.advance(10 * SECOND_MS)

    expect(server.listDeviceIds()).toHaveLength(1)
  })
})
