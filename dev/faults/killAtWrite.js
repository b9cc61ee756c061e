/**
 * Kills `phone` at its `writeNumber`-th storage write from now, counted from 1. With `isWriteKept` that write still
 * reaches the disk, but the app never learns of it. Returns a function that disarms the trigger.
 */
export function killAtWrite(phone, writeNumber, { isWriteKept = false } = {}) {
  const { disk } = phone.platform
  let remainingCount = writeNumber

  const disarm = () => (disk.onWrite = () => {})

  disk.onWrite = () => {
    remainingCount -= 1
    if (remainingCount > 0) return
    disarm()
    if (isWriteKept) {
      queueMicrotask(phone.kill)
    } else {
      phone.kill()
      throw new Error('The process was killed before this write')
    }
  }
  return disarm
}
