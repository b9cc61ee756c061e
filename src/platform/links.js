import { Linking } from 'react-native'

import { createBufferedEmitter } from './bufferedEmitter'

export function createLinks() {
  const urls = createBufferedEmitter()
  Linking.addEventListener('url', ({ url }) => urls.emit(url))

  return {
    open: async (url) => void (await Linking.openURL(url)),
    getInitialUrl: () => Linking.getInitialURL(),
    onUrl: urls.subscribe,
    /** For the link that opened an iOS scene, which Linking does not see. */
    receiveUrl: urls.emit
  }
}
