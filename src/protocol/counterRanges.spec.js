import fc from 'fast-check'

import { findHighestMissing, includesCounter, toRanges } from './counterRanges'

test('consecutive counters form one range, highest first', () => {
  expect(toRanges([2, 1, 5, 3, 6, 6])).toEqual([
    [5, 6],
    [1, 3]
  ])
})

test('ranges never claim a counter that is not held', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100), { maxLength: 60, size: 'max' }), fc.nat(100), (counters, counter) => {
      expect(includesCounter(toRanges(counters), counter) && !counters.includes(counter)).toBe(false)
    }),
    { seed: 1 }
  )
})

test('the highest missing counter is found in a range of four billion', () => {
  expect(findHighestMissing([[0, 2 ** 32 - 1]], new Set([2 ** 32 - 1]))).toBe(2 ** 32 - 2)
})

test('nothing is missing when every counter is held', () => {
  expect(findHighestMissing([[1, 2]], new Set([1, 2, 3]))).toBeNull()
})
