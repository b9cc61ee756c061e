import {
  ApiError,
  deviceSchema,
  eventsQuerySchema,
  isValidGroupToken,
  MAX_BODY_BYTES,
  messageSchema,
  parseJson,
  statsSchema,
  uuidSchema,
  validateInput
} from './schemas'

/** Returns the fake's `fetch(request)`. */
export function createFetch({ database, socketApi, statsEvents }) {
  function requireDevice(request) {
    const deviceId = database.authenticateDevice(request.headers.get('Authorization'))
    if (!deviceId) throw new ApiError(401, 'not_authenticated', 'The device is not registered with this secret.')
    return deviceId
  }

  function requireGroupMember(request, groupId) {
    const deviceId = requireDevice(request)
    if (!isValidGroupToken(groupId, request.headers.get('X-Group-Token'))) {
      throw new ApiError(403, 'invalid_group_token', 'X-Group-Token does not match groupId.')
    }
    return deviceId
  }

  async function registerDevice(request) {
    const { deviceUserId, secret } = await readBody(request, deviceSchema)
    const storedSecret = database.secretsByDeviceId.get(deviceUserId)
    if (storedSecret && storedSecret !== secret) {
      throw new ApiError(409, 'device_conflict', 'deviceUserId is registered with another secret.')
    }
    database.secretsByDeviceId.set(deviceUserId, secret)
    return createResponse(storedSecret ? 200 : 201, { deviceUserId })
  }

  function deleteDevice(request) {
    database.secretsByDeviceId.delete(requireDevice(request))
    return createResponse(204)
  }

  async function uploadMessage(request, { groupId }) {
    const uploaderId = requireGroupMember(request, groupId)
    const { id, ciphertext } = await readBody(request, messageSchema)
    const { event, isNew } = database.appendMessage(groupId, { id, senderId: uploaderId, ciphertext })
    socketApi.publishMessage(event, uploaderId)
    return createResponse(isNew ? 201 : 200, { id, sequence: event.sequence, storedAt: event.storedAt })
  }

  function listEvents(request, { groupId, searchParams }) {
    requireGroupMember(request, groupId)
    const { afterSequence } = validateInput(eventsQuerySchema, Object.fromEntries(searchParams))
    return createResponse(200, database.readPage(groupId, afterSequence))
  }

  async function recordStats(request) {
    const { events } = await readBody(request, statsSchema)
    statsEvents.push(...events)
    return createResponse(204)
  }

  const handlersByPath = {
    '/devices': { POST: registerDevice },
    '/devices/me': { DELETE: deleteDevice },
    '/groups/{groupId}/messages': { POST: uploadMessage },
    '/groups/{groupId}/events': { GET: listEvents },
    '/stats': { POST: recordStats },
    '/health': { GET: () => createResponse(200, { status: 'ok' }) }
  }

  function routeRequest(request) {
    const { pathname, searchParams } = new URL(request.url)
    const groupId = pathname.split('/')[2]
    const path = uuidSchema.safeParse(groupId).success ? pathname.replace(groupId, '{groupId}') : pathname

    const handlers = handlersByPath[path]
    if (!handlers) throw new ApiError(404, 'not_found', 'No resource has this path.')
    const handler = handlers[request.method]
    if (!handler) throw new ApiError(405, 'method_not_allowed', `Method "${request.method}" not allowed.`)
    return handler(request, { groupId, searchParams })
  }

  return async function fetch(request) {
    if (request.signal?.aborted) throw new DOMException('The request was aborted.', 'AbortError')
    try {
      return await routeRequest(request)
    } catch (error) {
      if (error instanceof ApiError) return createResponse(error.status, error.body)
      throw error
    }
  }
}

async function readBody(request, schema) {
  const text = await request.text()
  if (text.length > MAX_BODY_BYTES) {
    throw new ApiError(413, 'body_too_large', `The request body exceeds ${MAX_BODY_BYTES} bytes.`)
  }
  return validateInput(schema, parseJson(text))
}

// A browser's own Response reads its body in a macrotask, which a virtual clock cannot await.
function createResponse(status, body) {
  const text = body === undefined ? '' : JSON.stringify(body)
  return {
    status,
    ok: status < 300,
    headers: new Headers(text ? { 'Content-Type': 'application/json' } : {}),
    text: async () => text,
    json: async () => JSON.parse(text)
  }
}
