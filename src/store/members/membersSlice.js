import { createAction, createSelector, createSlice, original } from '@reduxjs/toolkit'

import { groupRemoved, selectGroup } from '../groups/groupsSlice'

const NO_MEMBERS = []

/** Asks the delivery service to send `{ groupId, position }` to the group, once, by internet. */
export const positionReportRequested = createAction('members/positionReportRequested')

export const sendPositionReport = (groupId, position) => async (dispatch) => {
  dispatch(positionReportRequested({ groupId, position }))
}

const isSameMember = (first, second) => JSON.stringify(first) === JSON.stringify(second)

// A copy of the members table.
const membersSlice = createSlice({
  name: 'members',
  initialState: { byGroupId: {} },
  reducers: {
    membersChanged(state, { payload: { groupId, members } }) {
      // An unchanged member keeps its object, so that components showing it do not render again.
      const previousMembers = original(state).byGroupId[groupId] ?? NO_MEMBERS
      state.byGroupId[groupId] = members.map((member) => {
        const previous = previousMembers.find(({ memberId }) => memberId === member.memberId)
        return isSameMember(previous, member) ? previous : member
      })
    }
  },
  extraReducers: (builder) => {
    builder.addCase(groupRemoved, (state, { payload: { groupId } }) => {
      delete state.byGroupId[groupId]
    })
  }
})

export default membersSlice.reducer

export const { membersChanged } = membersSlice.actions

/** Everyone known in the group, with this phone's member and those who have left. */
export const selectAllMembers = (state, groupId) => state.members.byGroupId[groupId] ?? NO_MEMBERS

export const selectMember = (state, groupId, memberId) =>
  selectAllMembers(state, groupId).find((member) => member.memberId === memberId)

export const selectOwnMember = (state, groupId) => selectMember(state, groupId, selectGroup(state, groupId)?.memberId)

/** The other members who are still in the group. */
export const selectMembers = createSelector(
  [selectAllMembers, (state, groupId) => selectGroup(state, groupId)?.memberId],
  (members, ownMemberId) => members.filter(({ memberId, hasLeft }) => memberId !== ownMemberId && !hasLeft)
)
