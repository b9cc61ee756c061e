import { createMutex } from '../tools/mutex'
import { createMeshError } from './errors'

/** Serializes the reads and writes of one BLE connection. Any failure is passed to `onError` and ends the pipe. */
export function createFramePipe(connection, { onFrame, onError }) {
  const runExclusive = createMutex()
  let isOpen = true
  let queuedDrain = null

  async function readUntilEmpty() {
    try {
      while (isOpen) {
        const bytes = await connection.read()
        if (bytes.length === 0) return
        onFrame(bytes)
      }
    } catch (error) {
      onError(error)
    }
  }

  function drain() {
    queuedDrain ??= runExclusive(() => {
      queuedDrain = null
      return readUntilEmpty()
    })
    return queuedDrain
  }

  /** Resolves once the tracker has accepted `bytes` and its immediate answers have been read. */
  function write(bytes) {
    return runExclusive(async () => {
      if (!isOpen) throw createMeshError('disconnected', 'The BLE connection is closed')
      try {
        await connection.write(bytes)
      } catch (error) {
        onError(error)
        throw createMeshError('disconnected', `ToRadio write failed: ${error.message}`)
      }
      await readUntilEmpty()
    })
  }

  function close() {
    isOpen = false
  }

  return { drain, write, close }
}
