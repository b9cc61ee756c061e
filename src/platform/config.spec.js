import Config from 'react-native-config'

import { hasMapsKey, readConfig } from './config'

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }))
jest.mock('react-native-config', () => ({}))

function readOrigin(serverOrigin, { isRelease }) {
  Config.SERVER_ORIGIN = serverOrigin
  globalThis.__DEV__ = !isRelease
  return readConfig().serverOrigin
}

it('drops a trailing slash and spaces from the origin', () => {
  expect(readOrigin('https://cordata.example/ ', { isRelease: true })).toBe('https://cordata.example')
})

it.each([undefined, 'cordata.example', 'https://cordata.example/api'])('names SERVER_ORIGIN when it is %j', (value) => {
  expect(() => readOrigin(value, { isRelease: false })).toThrow('SERVER_ORIGIN')
})

it('accepts cleartext in a debug build', () => {
  expect(readOrigin('http://localhost:8000', { isRelease: false })).toBe('http://localhost:8000')
})

it('refuses cleartext in a release build', () => {
  expect(() => readOrigin('http://localhost:8000', { isRelease: true })).toThrow('https')
})

it("does not count the other system's Maps key", () => {
  Object.assign(Config, { GOOGLE_MAPS_KEY_ANDROID: 'key', GOOGLE_MAPS_KEY_IOS: '' })

  expect(hasMapsKey()).toBe(false)
})
