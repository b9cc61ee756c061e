import { createWorld } from '../../dev/world'
import { deleteAllData } from '../../src/store/app'
import { MAX_NODE_COUNT, selectNode, selectNodeCount, selectNodes } from '../../src/store/nodes'
import { MINUTE_MS } from '../../src/tools/durations'

const HUT = { lat: 46.49962, lon: 12.04058, altitude: 2413 }

let world, anna

async function hearStranger(name) {
  const stranger = world.mesh.addStranger({ name, position: HUT })
  await world.clock.advance(5 * MINUTE_MS)
  return stranger
}

async function restartWithoutTracker() {
  anna.tracker.powerOff()
  await anna.restart()
  await world.clock.advance(MINUTE_MS)
}

beforeEach(async () => {
  world = createWorld()
  anna = await world.addPhone({ name: 'Anna', tracker: true, hasInternet: false })
})

describe('the node list', () => {
  it('gains a node that the tracker hears, with its signal and position', async () => {
    const { nodeNumber } = await hearStranger('Rifugio Averau')

    expect(anna.select(selectNode, nodeNumber)).toMatchObject({
      longName: 'Rifugio Averau',
      snr: expect.any(Number),
      rssi: expect.any(Number),
      position: { lat: expect.closeTo(HUT.lat, 1), lon: expect.closeTo(HUT.lon, 1) }
    })
  })

  it('is unchanged after a restart with the tracker off', async () => {
    await hearStranger('Rifugio Averau')
    const [node] = anna.select(selectNodes)

    await restartWithoutTracker()

    expect(anna.select(selectNodes)).toEqual([node])
  })

  it('stores a node that was heard while the disk was full with the next one', async () => {
    anna.platform.disk.isFull = true
    const firstStranger = await hearStranger('Rifugio Averau')
    firstStranger.powerOff()
    anna.platform.disk.isFull = false
    await hearStranger('Passo Giau')

    await restartWithoutTracker()

    expect(anna.select(selectNodes).map((node) => node.longName)).toEqual(['Passo Giau', 'Rifugio Averau'])
  })

  it('stores at most MAX_NODE_COUNT nodes', async () => {
    for (let nodeNumber = 1; nodeNumber <= MAX_NODE_COUNT + 10; nodeNumber++) {
      anna.tracker.addKnownNode({ nodeNumber, lastHeardAt: world.clock.now() - nodeNumber * MINUTE_MS })
    }

    await anna.restart()
    await world.clock.advance(MINUTE_MS)

    expect(await anna.query('SELECT count(*) AS count, max(node_number) AS oldest FROM nodes')).toEqual([
      { count: MAX_NODE_COUNT, oldest: MAX_NODE_COUNT }
    ])
  })

  it('is empty after all local data is deleted', async () => {
    await hearStranger('Rifugio Averau')

    await world.clock.runUntil(anna.dispatch(deleteAllData()))
    await restartWithoutTracker()

    expect(anna.select(selectNodeCount)).toBe(0)
  })
})
