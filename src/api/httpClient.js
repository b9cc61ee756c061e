import createClient from 'openapi-fetch'

import { toBase64url } from '../tools/bytes'
import { SECOND_MS } from '../tools/durations'
import { withTimeout } from '../tools/timer'
import { isEventPage, isLogEvent } from './serverData'

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS

export class ApiError extends Error {
  /** `response` is absent when the server did not answer. */
  constructor(message, response) {
    super(message)
    this.name = 'ApiError'
    this.isExpected = true
    this.status = response?.status ?? null
    this.retryAfterMs = Number(response?.headers.get('Retry-After')) * SECOND_MS || undefined
  }

  /** Whether the server refused this request in particular, so that others can still succeed. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && this.status !== 429
  }
}

export const formatAuthorization = ({ deviceUserId, secret }) => `Device ${deviceUserId}:${secret}`

export function createHttpClient({ platform: { config, clock, network }, keyring }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl: config.serverOrigin, fetch: (request) => network.fetch(request) })

  /** Runs `sendRequest(signal)` with a timeout, and returns the response body. */
  async function request(sendRequest, timeoutMs = REQUEST_TIMEOUT_MS) {
    const controller = new AbortController()
    let result
    try {
      result = await withTimeout(clock, sendRequest(controller.signal), timeoutMs)
    } catch (error) {
      controller.abort()
      throw new ApiError(`No response from the server: ${error.message}`)
    }
    const { data, response } = result
    if (!response.ok) throw new ApiError(`The server answered with status ${response.status}`, response)
    return data
  }

  const registerDevice = () => request((signal) => client.POST('/devices', { body: keyring.getCredentials(), signal }))

  const getDeviceHeaders = () => ({ Authorization: formatAuthorization(keyring.getCredentials()) })

  /** Runs `sendRequest(options)` for a group. A server that does not know this device gets it registered first. */
  async function requestGroup(groupId, sendRequest, timeoutMs) {
    const headers = { ...getDeviceHeaders(), 'X-Group-Token': toBase64url(keyring.getGroupKeys(groupId).accessToken) }
    const send = () => request((signal) => sendRequest({ headers, signal }), timeoutMs)
    try {
      return await send()
    } catch (error) {
      if (error.status !== 401) throw error
      await registerDevice()
      return send()
    }
  }

  return {
    registerDevice,

    deleteDevice: () => request((signal) => client.DELETE('/devices/me', { headers: getDeviceHeaders(), signal })),

    /** Resolves only on the server's proof that it has stored the envelope. */
    async postMessage(groupId, envelope) {
      const stored = await requestGroup(groupId, (options) =>
        client.POST('/groups/{groupId}/messages', { params: { path: { groupId } }, body: envelope, ...options })
      )
      if (stored?.id !== envelope.id) throw new ApiError(`The response does not confirm message ${envelope.id}`)
    },

    async getEvents(groupId, afterSequence, timeoutMs) {
      const page = await requestGroup(
        groupId,
        (options) =>
          client.GET('/groups/{groupId}/events', {
            params: { path: { groupId }, query: { afterSequence } },
            ...options
          }),
        timeoutMs
      )
      if (!isEventPage(page)) throw new ApiError(`The response after sequence ${afterSequence} is not an event page`)
      return { ...page, events: page.events.filter(isLogEvent) }
    },

    postStatistics: (names) =>
      request((signal) => client.POST('/stats', { body: { events: names.map((name) => ({ name })) }, signal }))
  }
}
