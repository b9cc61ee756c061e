import { createHttpClient } from './httpClient'
import { createSocketClient } from './socketClient'

export function createApi({ platform, keyring }) {
  const http = createHttpClient({ platform, keyring })
  const socket = createSocketClient({ platform, keyring, registerDevice: http.registerDevice })
  return { ...http, socket }
}
