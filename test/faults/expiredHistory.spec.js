import { selectMembers } from '../../src/store/members'
import { DAY_MS } from '../../src/tools/durations'

import { createPair } from './support'

/** Bruno misses a message, which expires while both apps are closed for 31 days. Anna's app is then opened. */
async function createPairWithExpiredMessage() {
  const pair = await createPair()
  const { world, anna, bruno, send, settle } = pair
  await send(anna, 'Received')
  bruno.kill()
  await send(anna, 'Expired')
  anna.kill()
  await world.clock.advance(31 * DAY_MS)
  world.server.expireEvents()
  await anna.restart()
  await settle()
  return pair
}

describe('after the server has expired events that a member never read', () => {
  it('keeps the stored messages and delivers the newer ones', async () => {
    const { anna, bruno, groupId, send, settle } = await createPairWithExpiredMessage()
    await send(anna, 'New')

    await bruno.restart()
    await settle()

    expect(await bruno.readBodies(groupId)).toEqual(['Received', 'New'])
  })

  it('does not count the member as reached by the expired message', async () => {
    const { anna, bruno, send, readReachedCounts } = await createPairWithExpiredMessage()

    await bruno.restart()
    await send(anna, 'New')

    expect(await readReachedCounts(anna)).toEqual(['1/1', '0/1', '1/1'])
  })

  it('stops fetching once it has passed the gap', async () => {
    const { bruno, settle } = await createPairWithExpiredMessage()
    await bruno.restart()
    await settle()
    const { requestCount } = bruno.platform.network.traffic

    await settle()

    expect(bruno.platform.network.traffic.requestCount).toBe(requestCount)
  })

  it('shows a new member the names of the members whose apps have run since', async () => {
    const { world, anna, groupId, settle } = await createPairWithExpiredMessage()
    const carla = await world.addPhone({ name: 'Carla' })

    await world.invite(groupId, anna, carla)
    await settle()

    expect(carla.select(selectMembers, groupId).map((member) => member.displayName)).toEqual(['Anna'])
  })
})
