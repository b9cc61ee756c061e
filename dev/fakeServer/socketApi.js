import { getReceiptKey } from './database'
import {
  ApiError,
  frameSchema,
  isValidGroupToken,
  MAX_FRAME_BYTES,
  MAX_GROUPS_PER_SOCKET,
  MAX_RECEIPTS_PER_FRAME,
  parseJson,
  validateInput
} from './schemas'
import { createSocketPair } from './socketPair'

const RECEIPT_BATCH_MS = 50
const CLOSE_MESSAGE_TOO_BIG = 1009
const CLOSE_UNAUTHENTICATED = 4401

/** The fake's `/ws` endpoint. */
export class FakeSocketApi {
  connections = new Set()
  receiptBatchesByGroupId = new Map()

  constructor({ clock, database, heartbeatMs }) {
    this.clock = clock
    this.database = database
    this.heartbeatMs = heartbeatMs
  }

  openSocket(headers) {
    const connection = {
      deviceId: this.database.authenticateDevice(new Headers(headers).get('Authorization')),
      groupIds: new Set(),
      heartbeatTimer: null,
      socket: createSocketPair({
        onOpen: () =>
          connection.deviceId ? this.resetHeartbeat(connection) : connection.socket.close(CLOSE_UNAUTHENTICATED),
        onText: (text) => this.receiveText(connection, text),
        onClose: () => {
          this.clearHeartbeat(connection)
          this.connections.delete(connection)
        }
      })
    }
    this.connections.add(connection)
    return connection.socket.client
  }

  /** Closes every socket and drops the receipts that are not stored yet, as a process exit does. */
  closeSockets(code) {
    this.connections.forEach((connection) => connection.socket.close(code))
    this.receiptBatchesByGroupId.forEach((batch) => this.clock.clearTimeout(batch.timer))
    this.receiptBatchesByGroupId.clear()
  }

  publishMessage(event, uploaderId) {
    if (event.senderId === uploaderId) this.publishEvent(event)

    const { groupId, id, sequence } = event
    for (const connection of this.connections) {
      if (connection.deviceId === uploaderId && connection.groupIds.has(groupId)) {
        sendFrame(connection, { type: 'message:ack', groupId, id, sequence })
      }
    }
  }

  publishEvent(event) {
    const text = JSON.stringify(event)
    for (const connection of this.connections) {
      if (connection.groupIds.has(event.groupId)) connection.socket.send(text)
    }
  }

  receiveText(connection, text) {
    if (text.length > MAX_FRAME_BYTES) {
      connection.socket.close(CLOSE_MESSAGE_TOO_BIG)
      return
    }
    try {
      this.handleFrame(connection, validateInput(frameSchema, parseJson(text)))
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      sendFrame(connection, { type: 'error', ...error.body })
    }
  }

  handleFrame(connection, frame) {
    if (frame.type === 'join') this.joinGroups(connection, frame.groups)
    if (frame.type === 'leave') frame.groupIds.forEach((groupId) => connection.groupIds.delete(groupId))
    if (frame.type === 'receipt') this.queueReceipts(connection, frame)
    if (frame.type === 'ping') this.sendPong(connection)
  }

  joinGroups(connection, groups) {
    const validGroups = groups.filter((group) => isValidGroupToken(group.groupId, group.accessToken))
    const groupIds = new Set(validGroups.map((group) => group.groupId))
    const allGroupIds = new Set([...connection.groupIds, ...groupIds])
    if (allGroupIds.size > MAX_GROUPS_PER_SOCKET) {
      throw new ApiError(400, 'invalid', `groups: A socket joins at most ${MAX_GROUPS_PER_SOCKET} groups.`, 'groups')
    }
    connection.groupIds = allGroupIds
    sendFrame(connection, { type: 'joined', groups: this.getHeads(groupIds) })
  }

  queueReceipts(connection, { groupId, receipts }) {
    if (!connection.groupIds.has(groupId)) {
      throw new ApiError(400, 'not_joined', 'groupId: The socket has not joined this group.', 'groupId')
    }
    if (!this.receiptBatchesByGroupId.has(groupId)) {
      const timer = this.clock.setTimeout(() => this.flushReceipts(groupId), RECEIPT_BATCH_MS)
      this.receiptBatchesByGroupId.set(groupId, { timer, receiptsByKey: new Map() })
    }
    const { receiptsByKey } = this.receiptBatchesByGroupId.get(groupId)
    for (const receipt of receipts) {
      const key = getReceiptKey(receipt)
      if (!receiptsByKey.has(key)) receiptsByKey.set(key, receipt)
    }
  }

  flushReceipts(groupId) {
    const receipts = [...this.receiptBatchesByGroupId.get(groupId).receiptsByKey.values()]
    this.receiptBatchesByGroupId.delete(groupId)
    while (receipts.length > 0) {
      const event = this.database.appendReceipts(groupId, receipts.splice(0, MAX_RECEIPTS_PER_FRAME))
      if (event) this.publishEvent(event)
    }
  }

  sendPong(connection) {
    sendFrame(connection, { type: 'pong', groups: this.getHeads(connection.groupIds) })
    this.resetHeartbeat(connection)
  }

  resetHeartbeat(connection) {
    this.clearHeartbeat(connection)
    connection.heartbeatTimer = this.clock.setTimeout(() => this.sendPong(connection), this.heartbeatMs)
  }

  clearHeartbeat(connection) {
    if (connection.heartbeatTimer !== null) this.clock.clearTimeout(connection.heartbeatTimer)
  }

  getHeads(groupIds) {
    return [...groupIds].map((groupId) => this.database.getHead(groupId))
  }
}

function sendFrame(connection, frame) {
  connection.socket.send(JSON.stringify(frame))
}
