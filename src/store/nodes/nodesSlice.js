import { createSelector, createSlice } from '@reduxjs/toolkit'

import { mergeNode } from './mergeNode'

export const MAX_NODE_COUNT = 1000

const compareByLastHeard = (first, second) => (second.lastHeardAt ?? 0) - (first.lastHeardAt ?? 0)

const nodesSlice = createSlice({
  name: 'nodes',
  initialState: { byNumber: {}, isLoaded: false },
  reducers: {
    nodesReported(state, { payload: nodes }) {
      state.isLoaded = true
      for (const node of nodes) {
        state.byNumber[node.nodeNumber] = mergeNode(state.byNumber[node.nodeNumber], node)
      }
      if (Object.keys(state.byNumber).length <= MAX_NODE_COUNT) return

      const evictedNodes = Object.values(state.byNumber).sort(compareByLastHeard).slice(MAX_NODE_COUNT)
      for (const node of evictedNodes) delete state.byNumber[node.nodeNumber]
    }
  }
})

export const { nodesReported } = nodesSlice.actions
export const nodesReducer = nodesSlice.reducer

export const selectAreNodesLoaded = (state) => state.nodes.isLoaded
export const selectNode = (state, nodeNumber) => state.nodes.byNumber[nodeNumber]

/** Every stored node, most recently heard first. */
export const selectNodes = createSelector([(state) => state.nodes.byNumber], (byNumber) =>
  Object.values(byNumber).sort(compareByLastHeard)
)

export const selectNodeCount = (state) => selectNodes(state).length
