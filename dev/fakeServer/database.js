const MAX_EVENTS_PER_PAGE = 200

/** The fake's stored state: devices, and one log per group. Stored events are never mutated. */
export class FakeDatabase {
  secretsByDeviceId = new Map()
  logsByGroupId = new Map()
  epochCount = 0

  constructor(clock) {
    this.clock = clock
  }

  /** Returns the deviceUserId that an Authorization header proves, or null. */
  authenticateDevice(header) {
    const [, deviceId, secret] = /^Device ([^:]+):(.+)$/.exec(header ?? '') ?? []
    return deviceId && this.secretsByDeviceId.get(deviceId) === secret ? deviceId : null
  }

  getLog(groupId) {
    if (!this.logsByGroupId.has(groupId)) {
      this.logsByGroupId.set(groupId, createLog(this.createEpoch(), 0, []))
    }
    return this.logsByGroupId.get(groupId)
  }

  getHead(groupId) {
    const { logEpoch, headSequence } = this.getLog(groupId)
    return { groupId, logEpoch, headSequence }
  }

  appendMessage(groupId, { id, senderId, ciphertext }) {
    const storedEvent = this.getLog(groupId).messagesById.get(id)
    if (storedEvent) return { event: storedEvent, isNew: false }
    return { event: this.appendEvent(groupId, { type: 'message', id, senderId, ciphertext }), isNew: true }
  }

  /** Returns the appended event, or null when every receipt is already stored. */
  appendReceipts(groupId, receipts) {
    const { receiptKeys } = this.getLog(groupId)
    const newReceipts = receipts.filter((receipt) => !receiptKeys.has(getReceiptKey(receipt)))
    return newReceipts.length > 0 ? this.appendEvent(groupId, { type: 'receipt', receipts: newReceipts }) : null
  }

  appendEvent(groupId, fields) {
    const log = this.getLog(groupId)
    log.headSequence += 1
    const storedAt = new Date(this.clock.now()).toISOString()
    const event = { ...fields, groupId, sequence: log.headSequence, storedAt }
    indexEvent(log, event)
    return event
  }

  readPage(groupId, afterSequence) {
    const { events, logEpoch, headSequence } = this.getLog(groupId)
    const expiredCount = headSequence - events.length
    const startIndex = Math.max(0, afterSequence - expiredCount)
    const page = events.slice(startIndex, startIndex + MAX_EVENTS_PER_PAGE)
    return { events: page, logEpoch, lastSequence: page.at(-1)?.sequence ?? headSequence, headSequence }
  }

  expireEvents(cutoffMs) {
    for (const [groupId, log] of this.logsByGroupId) {
      const lastExpiredIndex = log.events.findLastIndex((event) => Date.parse(event.storedAt) < cutoffMs)
      const retainedEvents = log.events.slice(lastExpiredIndex + 1)
      this.logsByGroupId.set(groupId, createLog(log.logEpoch, log.headSequence, retainedEvents))
    }
  }

  takeSnapshot() {
    return {
      devices: [...this.secretsByDeviceId],
      logs: [...this.logsByGroupId].map(([groupId, { logEpoch, headSequence, events }]) => ({
        groupId,
        logEpoch,
        headSequence,
        events: [...events]
      }))
    }
  }

  restoreSnapshot(snapshot, rotateEpochs) {
    this.secretsByDeviceId = new Map(snapshot.devices)
    this.logsByGroupId = new Map(
      snapshot.logs.map((log) => [
        log.groupId,
        createLog(rotateEpochs ? this.createEpoch() : log.logEpoch, log.headSequence, log.events)
      ])
    )
  }

  // A counter keeps seeded simulations reproducible.
  createEpoch() {
    this.epochCount += 1
    return this.epochCount.toString(16).padStart(16, '0')
  }
}

export function getReceiptKey({ messageId, memberId }) {
  return `${messageId}:${memberId}`
}

function createLog(logEpoch, headSequence, events) {
  const log = { logEpoch, headSequence, events: [], messagesById: new Map(), receiptKeys: new Set() }
  events.forEach((event) => indexEvent(log, event))
  return log
}

function indexEvent(log, event) {
  log.events.push(event)
  if (event.type === 'message') {
    log.messagesById.set(event.id, event)
  } else {
    event.receipts.forEach((receipt) => log.receiptKeys.add(getReceiptKey(receipt)))
  }
}
