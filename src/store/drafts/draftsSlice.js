import { createSlice } from '@reduxjs/toolkit'

import { groupRemoved } from '../groups/groupsSlice'

// Android cannot read back a stored value above 2 MB, and all drafts share one.
const MAX_STORED_DRAFT_LENGTH = 10_000

const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { byGroupId: {} },
  reducers: {
    draftSaved(state, { payload: { groupId, text } }) {
      if (text === '') delete state.byGroupId[groupId]
      else if (text.length <= MAX_STORED_DRAFT_LENGTH) state.byGroupId[groupId] = text
    }
  },
  extraReducers: (builder) => {
    builder.addCase(groupRemoved, (state, { payload: { groupId } }) => {
      delete state.byGroupId[groupId]
    })
  }
})

export default draftsSlice.reducer

export const { draftSaved } = draftsSlice.actions

export const selectDraft = (state, groupId) => state.drafts.byGroupId[groupId] ?? ''
