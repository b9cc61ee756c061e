import { Platform } from 'react-native'

import { setUpTests } from 'react-native-reanimated'

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

// Jest has no layout engine, so FlashList is told the sizes that it would measure.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 })
}))

setUpTests()

// The preset reports version 1000.0.0, which Paper reads as a release older than 0.73.
const { constants } = Platform
jest
  .spyOn(Platform, 'constants', 'get')
  .mockReturnValue({ ...constants, reactNativeVersion: { major: 0, minor: 86, patch: 3 } })

// Animations run on Jest's timers and the app on the world's virtual clock, which needs the real setImmediate.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }))
