import { createEmitter } from '../../src/tools/emitter'

export function createFakeLinks() {
  let incomingUrls = createEmitter()
  let initialUrl = null
  let unhandledSchemes = []

  const links = {
    async open(url) {
      if (unhandledSchemes.some((scheme) => url.startsWith(`${scheme}:`))) {
        throw new Error(`No app handles the URL ${url}`)
      }
      links.openedUrls.push(url)
    },
    getInitialUrl: async () => initialUrl,
    onUrl: (listener) => incomingUrls.subscribe(listener),

    openedUrls: [],
    receiveUrl: (url) => incomingUrls.emit(url),
    setInitialUrl(url) {
      initialUrl = url
    },
    setUnhandledSchemes(schemes) {
      unhandledSchemes = schemes
    },
    reset() {
      incomingUrls = createEmitter()
      initialUrl = null
    }
  }
  return links
}
