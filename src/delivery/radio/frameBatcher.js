import { encodeFrame, fitsInFrame } from '../../protocol/radioFrames'
import { getRandomDelay } from '../../tools/random'

/**
 * Collects pending items of one priority, and sends as many as fit in one private-port frame when the first is due.
 * An item is `{ key, hopLimit, createRecords(state), onSent? }`. Its records are created from `loadState()` just
 * before the transmission, so they are current, and an item that is no longer needed creates none.
 */
export function createFrameBatcher({ crypto, queue, group, priority, loadState }) {
  const items = new Map()
  const job = { key: `frame:${group.id}:${priority.rank}`, groupId: group.id, priority, prepare, onFinished }

  /** The leading `records` that fit after `frameRecords`. */
  function takeFitting(frameRecords, records) {
    let recordCount = records.length
    while (recordCount > 0 && !fitsInFrame([...frameRecords, ...records.slice(0, recordCount)])) recordCount -= 1
    return records.slice(0, recordCount)
  }

  async function prepare() {
    const state = await loadState()
    const frameRecords = []
    const includedItems = []
    for (const item of [...items.values()]) {
      const records = await item.createRecords(state)
      const fittingRecords = takeFitting(frameRecords, records)
      // It waits for the next frame. An item that exceeds a whole frame is cut instead.
      if (fittingRecords.length < records.length && frameRecords.length > 0) break
      if (fittingRecords.length === 0) items.delete(item.key)
      else includedItems.push(item)
      frameRecords.push(...fittingRecords)
    }
    if (frameRecords.length === 0) return null

    return {
      port: 'private',
      payload: encodeFrame(group.memberId, frameRecords),
      hopLimit: Math.max(...includedItems.map(({ hopLimit }) => hopLimit)),
      onSent() {
        for (const item of includedItems) {
          if (items.get(item.key) === item) items.delete(item.key)
          item.onSent?.()
        }
      }
    }
  }

  function onFinished() {
    if (items.size > 0) queue.add(job)
  }

  return {
    /** `delayRange` is `{ minMs, maxMs }`; the random delay keeps members from answering at the same moment. */
    add(item, delayRange) {
      const hopLimit = Math.max(item.hopLimit, items.get(item.key)?.hopLimit ?? 0)
      items.set(item.key, { ...item, hopLimit })
      queue.add(job, getRandomDelay(crypto, delayRange))
    },
    has: (key) => items.has(key),
    remove: (key) => items.delete(key)
  }
}
