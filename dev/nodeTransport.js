import WebSocket from 'ws'

/** The `transport` of `createWorld` for the real server at `origin`. */
export const createNodeTransport = (origin) => ({
  origin,
  fetch: (request) => fetch(request),
  openSocket: (url, headers) => new WebSocket(url, { headers })
})
