import { supportsGroupPositions } from './firmware'

test.each([
  ['2.6.11.60ec05e', false],
  ['2.7.0.705515a', false],
  ['2.7.1.f35ca81', true],
  ['2.10.0', true],
  [null, true]
])('supportsGroupPositions(%s) is %s', (firmwareVersion, expected) => {
  expect(supportsGroupPositions(firmwareVersion)).toBe(expected)
})
