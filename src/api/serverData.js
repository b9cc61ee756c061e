// Shape checks for what the server sends. An exception in a socket handler would end the app's process.
import { isString } from '../protocol/json'

const isSequence = (value) => Number.isSafeInteger(value) && value >= 0
const isArrayOf = (value, isElement) => Array.isArray(value) && value.every(isElement)

const isHead = (head) => isString(head?.logEpoch) && isSequence(head.headSequence)
const isReceipt = (receipt) => isString(receipt?.messageId) && isString(receipt.memberId) && isString(receipt.via)

/** Whether `event` is a well-formed message or receipt event. */
export function isLogEvent(event) {
  if (!isSequence(event?.sequence) || Number.isNaN(Date.parse(event.storedAt))) return false
  if (event.type === 'message') return isString(event.id) && isString(event.ciphertext)
  return event.type === 'receipt' && isArrayOf(event.receipts, isReceipt)
}

/** Whether `frame` is a well-formed `joined` or `pong` frame. */
export const isHeadsFrame = (frame) => ['joined', 'pong'].includes(frame.type) && isArrayOf(frame.groups, isHead)

export const isEventPage = (page) => isHead(page) && isSequence(page.lastSequence) && Array.isArray(page.events)
