import { createFakeServerFaults } from '../../dev/faults/fakeServerFaults'
import { createGroups, runScenario } from '../../dev/faults/scenario'
import { createWorld } from '../../dev/world'

import { silenceStorageWarnings } from './support'

silenceStorageWarnings()

describe('under random phone, network and server faults', () => {
  it.each([1, 2])('every member gets every message once, with a full reached count (seed %d)', async (seed) => {
    const world = createWorld({ seed })
    const groups = await createGroups(world)
    const serverFaults = createFakeServerFaults(world.server)

    const result = await world.clock.runUntil(runScenario({ world, groups, serverFaults, messageCount: 200, seed }))

    expect(result).toMatchObject({ acceptedCount: 200, violations: [] })
  })
})
