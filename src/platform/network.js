import NetInfo from '@react-native-community/netinfo'

/** `onActivity` runs when a socket receives data or closes, and when the connection changes. */
export function createNetwork({ onActivity }) {
  // By default NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    fetch: (request) => fetch(request),

    openSocket(url, headers) {
      const socket = new WebSocket(url, null, { headers })
      socket.addEventListener('message', onActivity)
      // The reconnection starts from a timer, which does not advance while the CPU sleeps.
      socket.addEventListener('close', onActivity)
      return socket
    },

    /** Reports each change of connection or of its type (Wi-Fi, cellular). */
    onChange(listener) {
      let lastKey = null
      // NetInfo also fires on subscribing, and when only the signal strength changes.
      return NetInfo.addEventListener(({ isConnected, type }) => {
        const key = `${type}:${isConnected}`
        const hasChanged = lastKey !== null && key !== lastKey
        lastKey = key
        if (!hasChanged || isConnected === null) return
        onActivity()
        listener(isConnected)
      })
    }
  }
}
