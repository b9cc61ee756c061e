import { findNetworkMismatch, getGroupNetwork } from './network'

const LONG_FAST = { region: 'EU_868', preset: 'LONG_FAST' }
const MEDIUM_FAST = { region: 'EU_868', preset: 'MEDIUM_FAST' }
const NO_NETWORK = { region: null, preset: null }

test.each([
  ['preset', 'MEDIUM_FAST'],
  ['region', 'US']
])('a member with another %s is a mismatch', (setting, value) => {
  const member = { ...LONG_FAST, [setting]: value }
  expect(findNetworkMismatch(LONG_FAST, NO_NETWORK, [LONG_FAST, member])).toEqual({ member, setting, value })
})

test('the invite is compared while no member has reported a tracker', () => {
  expect(findNetworkMismatch(LONG_FAST, MEDIUM_FAST, [NO_NETWORK])).toEqual({
    member: null,
    setting: 'preset',
    value: 'MEDIUM_FAST'
  })
})

test('a matching member outweighs an outdated invite', () => {
  expect(findNetworkMismatch(LONG_FAST, MEDIUM_FAST, [LONG_FAST])).toBeNull()
})

test('a phone without a tracker tells a newcomer the network of a member', () => {
  expect(getGroupNetwork(null, NO_NETWORK, [NO_NETWORK, MEDIUM_FAST])).toEqual(MEDIUM_FAST)
})
