// A minimal API client that shares no code with the app, so the contract does not depend on it.
import { createIdentity, createMessage } from '../../dev/server/builders'

export function createClient(target, identity = createIdentity()) {
  const authorization = `Device ${identity.deviceUserId}:${identity.secret}`

  /** A string `body` is sent as it is. */
  async function sendRequest(method, path, { body, accessToken } = {}) {
    const headers = { Authorization: authorization, 'Content-Type': 'application/json' }
    if (accessToken) headers['X-Group-Token'] = accessToken
    const requestText = typeof body === 'string' ? body : JSON.stringify(body)
    const response = await target.fetch(new Request(target.origin + path, { method, headers, body: requestText }))
    const responseText = await response.text()
    return { status: response.status, body: responseText ? JSON.parse(responseText) : undefined }
  }

  function openSocket() {
    const url = `${target.origin.replace('http', 'ws')}/ws`
    return wrapSocket(target.openSocket(url, { Authorization: authorization }))
  }

  return {
    identity,
    sendRequest,
    openSocket,
    register: () => sendRequest('POST', '/devices', { body: identity }),
    uploadMessage: ({ groupId, accessToken }, body = createMessage()) =>
      sendRequest('POST', `/groups/${groupId}/messages`, { body, accessToken }),
    listEvents: ({ groupId, accessToken }, afterSequence = 0) =>
      sendRequest('GET', `/groups/${groupId}/events?afterSequence=${afterSequence}`, { accessToken }),

    async openJoinedSocket(...groups) {
      const socket = await openSocket()
      await socket.exchangeFrame({ type: 'join', groups })
      return socket
    }
  }
}

export async function createRegisteredClient(target) {
  const client = createClient(target)
  await client.register()
  return client
}

async function wrapSocket(socket) {
  const frames = []
  let notifyFrame = null
  socket.onmessage = ({ data }) => {
    frames.push(JSON.parse(data))
    notifyFrame?.()
  }
  const closeCode = new Promise((resolve) => (socket.onclose = ({ code }) => resolve(code)))
  await new Promise((resolve, reject) => Object.assign(socket, { onopen: resolve, onerror: reject }))

  function sendFrame(frame) {
    socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame))
  }

  async function receiveFrame() {
    if (frames.length === 0) await new Promise((resolve) => (notifyFrame = resolve))
    return frames.shift()
  }

  /** Sends a frame and returns the next frame from the server. */
  function exchangeFrame(frame) {
    sendFrame(frame)
    return receiveFrame()
  }

  return { closeCode, exchangeFrame, receiveFrame, sendFrame }
}
