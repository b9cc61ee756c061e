export { readNodes, writeNodes } from './nodeQueries'
export {
  MAX_NODE_COUNT,
  nodesReducer as default,
  nodesReported,
  selectAreNodesLoaded,
  selectNode,
  selectNodeCount,
  selectNodes
} from './nodesSlice'

// Nodes are stored in SQLite.
export const PERSISTED_KEYS = []
