import { Platform } from 'react-native'
import Config from 'react-native-config'

import { version } from '../../package.json'

const ORIGIN_PATTERN = /^(https?):\/\/[^\s/?#]+$/

/** The settings that the build took from `.env`. */
export function readConfig() {
  const serverOrigin = (Config.SERVER_ORIGIN ?? '').trim().replace(/\/$/, '')
  const scheme = ORIGIN_PATTERN.exec(serverOrigin)?.[1]
  if (!scheme) throw new Error(`SERVER_ORIGIN must have the form https://host[:port], got "${serverOrigin}"`)
  // iOS permits cleartext on the local network in release builds too.
  if (scheme === 'http' && !__DEV__)
    throw new Error(`SERVER_ORIGIN must use https in a release build, got "${serverOrigin}"`)

  return { serverOrigin, appVersion: version, os: Platform.OS }
}

/** Mounting a Google map without a key crashes the app. */
export const hasMapsKey = () =>
  Boolean(Platform.OS === 'ios' ? Config.GOOGLE_MAPS_KEY_IOS : Config.GOOGLE_MAPS_KEY_ANDROID)
