import { validateDisplayName } from '../../../protocol/names'
import { profileChanged } from '../profileSlice'

function saveProfile(changes) {
  return async (dispatch, getState, { flush }) => {
    dispatch(profileChanged(changes))
    await flush()
  }
}

function getValidDisplayName(text) {
  const { value, error } = validateDisplayName(text)
  if (error) throw new Error(`Invalid displayName: ${error}`)
  return value
}

export const setLanguage = (language) => saveProfile({ language })
export const setStatsConsent = (statsConsent) => saveProfile({ statsConsent })
export const setDisplayName = (text) => saveProfile({ displayName: getValidDisplayName(text) })

export function completeOnboarding({ displayName, statsConsent = false }) {
  return (dispatch, getState, { platform }) =>
    dispatch(
      saveProfile({ displayName: getValidDisplayName(displayName), statsConsent, createdAt: platform.clock.now() })
    )
}
