import { shouldReplacePosition } from './positions'

const precise = { lat: 46.5, lon: 12.1, accuracy: 8, at: 1000 }

test.each([
  ['a newer precise position', { at: 2000, accuracy: 30 }, true],
  ['an older position', { at: 999 }, false],
  ['a newer coarse position that contains it', { at: 2000, lat: 46.51, accuracy: 2900 }, false],
  ['a newer coarse position far away', { at: 2000, lat: 46.7, accuracy: 2900 }, true]
])('%s replaces a precise one: %j, %s', (_, changes, expected) => {
  expect(shouldReplacePosition(precise, { ...precise, ...changes })).toBe(expected)
})
