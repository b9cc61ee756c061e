const { once } = require('node:events')
const http = require('node:http')
const net = require('node:net')

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/

/**
 * A loopback proxy that lets the browser preview use the real server at `serverOrigin`. It adds
 * CORS headers, and moves a WebSocket URL's `authorization` parameter into the header of that
 * name, which a browser cannot set. `port` 0 selects a free port.
 */
async function startBrowserGateway({ serverOrigin, port = 0 }) {
  const { hostname, port: serverPort } = new URL(serverOrigin)
  const upstream = { host: hostname, port: Number(serverPort) }
  const sockets = new Set()

  const gateway = http.createServer((request, response) => proxyRequest(request, response, upstream))
  gateway.on('upgrade', (request, socket, head) => proxyWebSocket(request, socket, head, upstream))
  gateway.on('connection', socket => {
    sockets.add(socket)
    socket.once('close', () => sockets.delete(socket))
  })
  await once(gateway.listen(port, '127.0.0.1'), 'listening')

  return {
    origin: `http://127.0.0.1:${gateway.address().port}`,
    stop() {
      sockets.forEach(socket => socket.destroy())
      return new Promise(resolve => gateway.close(resolve))
    }
  }
}

function isAllowedOrigin(origin) {
  return origin === undefined || LOOPBACK_ORIGIN_PATTERN.test(origin)
}

function proxyRequest(request, response, upstream) {
  const { origin } = request.headers
  if (!isAllowedOrigin(origin)) {
    response.writeHead(403).end()
    return
  }

  const corsHeaders = origin && {
    'Access-Control-Allow-Origin': origin,
    'Access-Control-Allow-Methods': 'GET, POST, DELETE',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type, X-Group-Token',
    'Access-Control-Expose-Headers': 'Retry-After',
    'Access-Control-Max-Age': '600'
  }
  if (request.method === 'OPTIONS') {
    response.writeHead(204, corsHeaders).end()
    return
  }

  const { method, url: path, headers } = request
  const upstreamRequest = http.request({ ...upstream, method, path, headers, agent: false }, upstreamResponse => {
    response.writeHead(upstreamResponse.statusCode, { ...upstreamResponse.headers, ...corsHeaders })
    upstreamResponse.on('error', () => response.destroy()).pipe(response)
  })
  // The app must see an unreachable server as a network error, as it does on a phone.
  upstreamRequest.on('error', () => response.destroy())
  response.on('close', () => upstreamRequest.destroy())
  request.pipe(upstreamRequest)
}

function proxyWebSocket(request, socket, head, upstream) {
  const [path, query] = request.url.split('?')
  const authorization = new URLSearchParams(query).get('authorization') ?? ''
  if (!isAllowedOrigin(request.headers.origin) || /[^\x20-\x7e]/.test(authorization)) {
    socket.on('error', () => socket.destroy()).end('HTTP/1.1 403 Forbidden\r\n\r\n')
    return
  }

  const headerLines = Object.entries({ ...request.headers, authorization }).map(([name, value]) => `${name}: ${value}`)
  const upstreamSocket = net.connect({ ...upstream, noDelay: true })
  upstreamSocket.write([`GET ${path} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'))
  upstreamSocket.write(head)

  upstreamSocket.on('error', () => socket.destroy())
  socket.on('error', () => upstreamSocket.destroy()).on('close', () => upstreamSocket.destroy())
  socket.pipe(upstreamSocket).pipe(socket)
}

module.exports = { startBrowserGateway }
