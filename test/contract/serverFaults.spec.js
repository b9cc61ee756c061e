// The real server while its backing services fail. The suite has private PostgreSQL and Redis instances.
import { setTimeout as sleep } from 'node:timers/promises'

import WebSocket from 'ws'

import { startPrivatePostgres, startPrivateRedis, startServer } from '../../dev/server'
import { createGroup, createMessage } from '../../dev/server/builders'
import { createClient, createRegisteredClient } from './serverClient'

const PING = { type: 'ping' }

let postgres, redis, firstServer, secondServer
let firstClient, secondClient, group

beforeAll(async () => {
  postgres = await startPrivatePostgres()
  redis = await startPrivateRedis()
  firstServer = await startServer({ postgresUrl: postgres.url, redisUrl: redis.url })
  secondServer = await startServer({ databaseUrl: firstServer.databaseUrl, redisUrl: redis.url })
})

afterAll(async () => {
  for (const service of [secondServer, firstServer, redis, postgres]) await service?.stop()
})

beforeEach(async () => {
  firstClient = await createRegisteredClient(createTarget(firstServer))
  secondClient = await createRegisteredClient(createTarget(secondServer))
  group = createGroup()
})

function createTarget({ origin }) {
  return { origin, fetch, openSocket: (url, headers) => new WebSocket(url, { headers }) }
}

/** Enough consecutive successes to have used every pooled connection of the server. */
async function waitUntilHealthy(server) {
  const client = createClient(createTarget(server))
  let successCount = 0
  while (successCount < 10) {
    successCount = (await client.sendRequest('GET', '/health')).status === 200 ? successCount + 1 : 0
  }
}

/** Uploads through the first process until `socket` gets a frame; Redis subscriptions are asynchronous. */
async function uploadUntilReceived(socket) {
  const framePromise = socket.receiveFrame()
  let frame
  while (!frame) {
    await firstClient.uploadMessage(group)
    frame = await Promise.race([framePromise, sleep(200)])
  }
  return frame
}

test('a message reaches a socket of another process', async () => {
  const socket = await secondClient.openJoinedSocket(group)

  expect(await uploadUntilReceived(socket)).toMatchObject({ type: 'message', groupId: group.groupId })
})

test('two processes store concurrent repeats once, without a gap', async () => {
  const messages = Array.from({ length: 40 }, () => createMessage())

  await Promise.all(
    messages.flatMap((message) => [firstClient, secondClient].map((client) => client.uploadMessage(group, message)))
  )

  const { events } = (await firstClient.listEvents(group)).body
  expect(events.map((event) => event.sequence)).toEqual(messages.map((_message, index) => index + 1))
})

describe('while Redis is down', () => {
  beforeEach(() => redis.kill())
  afterEach(() => redis.restart())

  test('a new socket receives the messages of its own process', async () => {
    const socket = await firstClient.openJoinedSocket(group)

    expect(await firstClient.uploadMessage(group)).toMatchObject({ status: 201 })
    expect(await socket.receiveFrame()).toMatchObject({ type: 'message', sequence: 1 })
  })

  test("pong reveals another process's message", async () => {
    const socket = await secondClient.openJoinedSocket(group)

    await firstClient.uploadMessage(group)

    expect(await socket.exchangeFrame(PING)).toMatchObject({ type: 'pong', groups: [{ headSequence: 1 }] })
  })

  test('the health check reports a degraded process', async () => {
    expect(await firstClient.sendRequest('GET', '/health')).toEqual({ status: 200, body: { status: 'degraded' } })
  })

  test('a socket that joined during the outage is subscribed by its next ping', async () => {
    const socket = await secondClient.openJoinedSocket(group)

    await redis.restart()
    await socket.exchangeFrame(PING)

    expect(await uploadUntilReceived(socket)).toMatchObject({ type: 'message' })
  })

  test('a process that started during the outage delivers afterwards', async () => {
    await secondServer.restart()

    await redis.restart()
    const socket = await secondClient.openJoinedSocket(group)

    expect(await uploadUntilReceived(socket)).toMatchObject({ type: 'message' })
  })
})

test('delivery between processes resumes after a Redis restart', async () => {
  const socket = await secondClient.openJoinedSocket(group)

  await redis.restart()

  expect(await uploadUntilReceived(socket)).toMatchObject({ type: 'message' })
})

describe('when PostgreSQL crashes', () => {
  async function restartPostgres() {
    await postgres.restart()
    await Promise.all([firstServer, secondServer].map(waitUntilHealthy))
  }
  afterEach(restartPostgres)

  test('an upload gets 503', async () => {
    await postgres.kill()

    const response = await firstClient.uploadMessage(group)

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } })
  })

  test('a ping closes the socket with 1013', async () => {
    const socket = await firstClient.openJoinedSocket(group)
    await postgres.kill()

    socket.sendFrame(PING)

    expect(await socket.closeCode).toBe(1013)
  })

  test('an acknowledged message survives', async () => {
    const message = createMessage()
    await firstClient.uploadMessage(group, message)

    await postgres.kill()
    await restartPostgres()

    expect((await firstClient.listEvents(group)).body.events).toMatchObject([message])
  })
})

test('a PostgreSQL restart fails at most one request of a process', async () => {
  await Promise.all(Array.from({ length: 20 }, () => firstClient.uploadMessage(group)))
  await postgres.restart()
  await waitUntilHealthy(secondServer)

  await firstClient.uploadMessage(group)

  expect(await firstClient.uploadMessage(group)).toMatchObject({ status: 201 })
})

test('the logs hold no secret, token or ciphertext', async () => {
  const message = createMessage()
  await firstClient.openJoinedSocket(group)
  await firstClient.uploadMessage(group, message)
  await postgres.restart()

  await firstClient.uploadMessage(group, message)

  const secretPattern = [firstClient.identity.secret, group.accessToken, message.ciphertext].join('|')
  expect(firstServer.getOutput()).not.toMatch(new RegExp(secretPattern))
})
