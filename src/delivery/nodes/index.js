import { nodesReported, readNodes, selectNode, writeNodes } from '../../store/nodes'

/** Keeps the nodes that the tracker hears in the store and in SQLite, so that they outlive the connection. */
export function startNodeService({ store, meshLink, database }) {
  const unsavedNodeNumbers = new Set()
  let isSaveQueued = false

  // A write must follow the load, or a coarse report would overwrite a stored precise position.
  let pendingWork = loadNodes()

  async function loadNodes() {
    // Unreadable rows leave the list empty until the tracker reports its nodes again.
    const nodes = await readNodes(database.query).catch(() => [])
    store.dispatch(nodesReported(nodes))
  }

  async function saveNodes() {
    isSaveQueued = false
    const nodes = [...unsavedNodeNumbers].map((nodeNumber) => selectNode(store.getState(), nodeNumber)).filter(Boolean)
    unsavedNodeNumbers.clear()
    try {
      await database.transaction((query) => writeNodes(query, nodes))
    } catch {
      // The next report retries the write.
      for (const node of nodes) unsavedNodeNumbers.add(node.nodeNumber)
    }
  }

  const unsubscribe = meshLink.onNode((node) => {
    store.dispatch(nodesReported([node]))
    unsavedNodeNumbers.add(node.nodeNumber)
    if (isSaveQueued) return
    isSaveQueued = true
    pendingWork = pendingWork.then(saveNodes)
  })

  return {
    stop() {
      unsubscribe()
      return pendingWork
    }
  }
}
