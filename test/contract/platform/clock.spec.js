import { createVirtualClock } from '../../../dev/fakes/clock'
import { clock as nativeClock } from '../../../src/platform/clock'

function createAdapter() {
  jest.useFakeTimers()
  return { ...nativeClock, advance: (durationMs) => jest.advanceTimersByTimeAsync(durationMs) }
}

describe.each([
  ['adapter', createAdapter],
  ['fake', createVirtualClock]
])('the clock %s', (_, createClock) => {
  afterEach(() => jest.useRealTimers())

  it('runs a callback once, at its due time', async () => {
    const clock = createClock()
    const startTime = clock.now()
    const elapsedTimes = []
    clock.setTimeout(() => elapsedTimes.push(clock.now() - startTime), 500)

    await clock.advance(2000)

    expect(elapsedTimes).toEqual([500])
  })

  it('does not run a cleared callback', async () => {
    const clock = createClock()
    const callback = jest.fn()
    clock.clearTimeout(clock.setTimeout(callback, 500))

    await clock.advance(2000)

    expect(callback).not.toHaveBeenCalled()
  })
})
