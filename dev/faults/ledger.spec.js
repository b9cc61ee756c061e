import { SECOND_MS } from '../../src/tools/durations'
import { createWorld } from '../world'

import { createLedger } from './ledger'

let world, anna, bruno, group, ledger

async function sendMessage() {
  ledger.send(group, anna)
  await world.clock.advance(SECOND_MS)
}

const listViolationKinds = async () => (await ledger.listViolations([group])).map((violation) => violation.kind)

beforeEach(async () => {
  world = createWorld()
  anna = await world.addPhone({ name: 'Anna' })
  bruno = await world.addPhone({ name: 'Bruno' })
  group = { id: await world.createGroup('Alta Via 1', [anna, bruno]), phones: [anna, bruno] }
  ledger = createLedger()
})

describe('listViolations', () => {
  it('is empty after a delivery', async () => {
    await sendMessage()

    expect(await listViolationKinds()).toEqual([])
  })

  it('reports a message that a member lacks', async () => {
    bruno.setInternet(false)
    await sendMessage()

    expect(await listViolationKinds()).toEqual(['reachedCount', 'lost', 'unreadCount'])
  })

  it('reports a message that a member has twice', async () => {
    await sendMessage()
    await sendMessage()

    bruno.platform.database.executeSync("UPDATE messages SET payload = json_set(payload, '$.b', 'Message 1')")

    expect(await listViolationKinds()).toContain('duplicated')
  })

  it('reports a missing receipt', async () => {
    await sendMessage()

    anna.platform.database.executeSync('DELETE FROM receipts')

    expect(await listViolationKinds()).toEqual(['reachedCount'])
  })
})
