import { createVirtualClock } from '../../dev/fakes/clock'
import { createTask } from './task'

const createFailingRun = (fields) =>
  jest.fn(() => Promise.reject(Object.assign(new Error('Failure'), { isExpected: true }, fields)))

test('requests during a run cause one more run', async () => {
  const clock = createVirtualClock()
  const run = jest.fn(async () => {})
  const task = createTask(clock, run)

  task.request()
  task.request()
  task.request()
  await clock.advance(0)

  expect(run).toHaveBeenCalledTimes(2)
})

test('a failing run is retried after 1, 2 and 4 seconds', async () => {
  const clock = createVirtualClock()
  const run = createFailingRun()

  createTask(clock, run).request()
  await clock.advance(7000)

  expect(run).toHaveBeenCalledTimes(4)
})

test("request does not shorten an error's retryAfterMs, and requestNow does", async () => {
  const clock = createVirtualClock()
  const run = createFailingRun({ retryAfterMs: 30_000 })
  const task = createTask(clock, run)
  task.request()
  await clock.advance(10_000)

  task.request()
  expect(run).toHaveBeenCalledTimes(1)
  task.requestNow()

  expect(run).toHaveBeenCalledTimes(2)
})

test('a stopped task is not retried', async () => {
  const clock = createVirtualClock()
  const run = createFailingRun()
  const task = createTask(clock, run)
  task.request()

  task.stop()
  await clock.advance(60_000)

  expect(run).toHaveBeenCalledTimes(1)
})
