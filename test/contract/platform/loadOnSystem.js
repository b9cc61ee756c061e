/**
 * Loads a fresh React Native that reports `os` and has `nativeModules`. A library that is required
 * afterwards runs its real JavaScript on those fakes.
 */
export function loadOnSystem(os, nativeModules = {}) {
  jest.resetModules()
  const reactNative = require('react-native')
  reactNative.Platform.OS = os
  for (const [name, nativeModule] of Object.entries(nativeModules)) {
    reactNative.NativeModules[name] = nativeModule && { addListener() {}, removeListeners() {}, ...nativeModule }
  }
  return reactNative
}
