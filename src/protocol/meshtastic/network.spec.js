import { findNetworkMismatch, getGroupNetwork } from './network'

const LONG_FAST = { region: 'EU_868', preset: 'LONG_FAST' }
const MEDIUM_FAST = { region: 'EU_868', preset: 'MEDIUM_FAST' }
const NO_NETWORK = { region: null, preset: null }

test.each([MEDIUM_FAST, { region: 'US', preset: 'LONG_FAST' }])('a member on %o is a mismatch', (member) => {
  expect(findNetworkMismatch(LONG_FAST, NO_NETWORK, [LONG_FAST, member])).toEqual({ member, ...member })
})

test('the invite is compared while no member has reported a tracker', () => {
  expect(findNetworkMismatch(LONG_FAST, MEDIUM_FAST, [NO_NETWORK])).toEqual({ member: null, ...MEDIUM_FAST })
})

test('a matching member outweighs an outdated invite', () => {
  expect(findNetworkMismatch(LONG_FAST, MEDIUM_FAST, [LONG_FAST])).toBeNull()
})

test('a phone without a tracker tells a newcomer the network of a member', () => {
  expect(getGroupNetwork(null, NO_NETWORK, [NO_NETWORK, MEDIUM_FAST])).toEqual(MEDIUM_FAST)
})
