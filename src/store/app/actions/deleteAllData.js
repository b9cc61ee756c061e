/** Tells every group that this member leaves, then erases the phone's data and starts again at onboarding. */
export const deleteAllData =
  () =>
  (dispatch, getState, { resetRuntime }) =>
    resetRuntime()
