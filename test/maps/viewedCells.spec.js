import { createWorld } from '../../dev/world'
import { loadViewedCells, MAX_VIEWED_CELL_COUNT, recordViewedCells, selectViewedCells } from '../../src/store/mapAreas'

const createQuadkey = (index) => index.toString(4).padStart(14, '0')

async function readViewedCells(phone) {
  await phone.dispatch(loadViewedCells())
  return phone.select(selectViewedCells)
}

describe('recordViewedCells', () => {
  it('keeps the cells across a restart', async () => {
    const phone = await createWorld().addPhone({ name: 'Anna' })
    await phone.dispatch(recordViewedCells([createQuadkey(7)]))

    await phone.restart()

    expect(await readViewedCells(phone)).toEqual([createQuadkey(7)])
  })

  it('evicts the least recently viewed cell beyond MAX_VIEWED_CELL_COUNT', async () => {
    const world = createWorld()
    const phone = await world.addPhone({ name: 'Anna' })
    const newerQuadkeys = Array.from({ length: MAX_VIEWED_CELL_COUNT }, (_, index) => createQuadkey(index))
    await phone.dispatch(recordViewedCells([createQuadkey(MAX_VIEWED_CELL_COUNT)]))
    await world.clock.advance(1)

    await phone.dispatch(recordViewedCells(newerQuadkeys))

    expect(await readViewedCells(phone)).toEqual(newerQuadkeys)
  })
})
