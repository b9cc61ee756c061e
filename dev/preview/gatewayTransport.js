/** The real server through the browser gateway, which adds the headers that a browser cannot send. */
export function createGatewayTransport({ serverOrigin, gatewayOrigin }) {
  const toGatewayUrl = (url) => new URL(new URL(url).pathname + new URL(url).search, gatewayOrigin)

  return {
    origin: serverOrigin,
    async fetch(request) {
      const { method, headers, signal } = request
      const body = (await request.text()) || undefined
      return fetch(toGatewayUrl(request.url), { method, headers, signal, body })
    },
    openSocket(url, headers) {
      const socketUrl = toGatewayUrl(url)
      socketUrl.protocol = 'ws:'
      socketUrl.searchParams.set('authorization', headers.Authorization)
      return new WebSocket(socketUrl)
    }
  }
}
