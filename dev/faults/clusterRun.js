import { createRealClock } from '../fakes/clock'
import { createWorld } from '../world'

import { startCluster } from './cluster'
import { createGroups, runScenario } from './scenario'

/** Runs the scenario against a cluster of its own. `options` are `messageCount`, `seed` and `onProgress`. */
export async function runOnCluster(options) {
  const cluster = await startCluster()
  const world = createWorld({ seed: options.seed, clock: createRealClock(), transport: cluster.transport })
  try {
    const groups = await createGroups(world)
    const result = await runScenario({ ...options, world, groups, serverFaults: cluster.faults })
    return { ...result, statusCounts: cluster.statusCounts }
  } finally {
    world.stop()
    await cluster.stop()
  }
}
