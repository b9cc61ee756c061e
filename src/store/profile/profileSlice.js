import { createSelector, createSlice } from '@reduxjs/toolkit'

const profileSlice = createSlice({
  name: 'profile',
  // `language` is null until the first start sets the device's; `createdAt` is null until onboarding ends.
  initialState: { displayName: '', language: null, statsConsent: false, createdAt: null },
  reducers: {
    profileChanged(state, { payload: changes }) {
      Object.assign(state, changes)
    }
  }
})

export default profileSlice.reducer

export const { profileChanged } = profileSlice.actions

export const selectDisplayName = (state) => state.profile.displayName
export const selectLanguage = (state) => state.profile.language
export const selectStatsConsent = (state) => state.profile.statsConsent
export const selectIsOnboarded = (state) => state.profile.createdAt !== null

export const selectProfile = createSelector(
  [selectDisplayName, selectLanguage, selectStatsConsent],
  (displayName, language, statsConsent) => ({ displayName, language, statsConsent })
)
