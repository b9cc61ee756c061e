import { nodesReported, readNodes, selectNode, writeNodes } from '../../store/nodes'
import { createTimer } from '../../tools/timer'

// A handshake reports hundreds of nodes in a row, and each dispatch copies and sorts all stored ones.
const BATCH_DELAY_MS = 250
const MAX_BATCH_SIZE = 100

/** Keeps the nodes that the tracker hears in the store and in SQLite, so that they outlive the connection. */
export function startNodeService({ platform, store, meshLink, database }) {
  const batchTimer = createTimer(platform.clock, publishBatch)
  const batch = []
  const unsavedNodeNumbers = new Set()

  // A write must follow the load, or a coarse report would overwrite a stored precise position.
  let pendingWork = loadNodes()

  async function loadNodes() {
    // Unreadable rows leave the list empty until the tracker reports its nodes again.
    const nodes = await readNodes(database.query).catch(() => [])
    store.dispatch(nodesReported(nodes))
  }

  async function saveNodes() {
    const nodes = [...unsavedNodeNumbers].map((nodeNumber) => selectNode(store.getState(), nodeNumber)).filter(Boolean)
    unsavedNodeNumbers.clear()
    try {
      await database.transaction((query) => writeNodes(query, nodes))
    } catch {
      // The next batch retries the write.
      for (const node of nodes) unsavedNodeNumbers.add(node.nodeNumber)
    }
  }

  function publishBatch() {
    batchTimer.stop()
    const nodes = batch.splice(0)
    store.dispatch(nodesReported(nodes))
    for (const node of nodes) unsavedNodeNumbers.add(node.nodeNumber)
    pendingWork = pendingWork.then(saveNodes)
  }

  const unsubscribe = meshLink.onNode((node) => {
    batch.push(node)
    // The size limit applies where timers stall, as in the Android background.
    if (batch.length >= MAX_BATCH_SIZE) publishBatch()
    else if (!batchTimer.isRunning()) batchTimer.start(BATCH_DELAY_MS)
  })

  return {
    stop() {
      unsubscribe()
      if (batch.length > 0) publishBatch()
      return pendingWork
    }
  }
}
