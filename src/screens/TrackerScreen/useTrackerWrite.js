import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useNotice, useSingleFlight } from '../../ui'
import { describeError } from '../../ui/tracker'

/** Returns `[write, isWriting]`. `write(thunk)` shows a failure as a notice, and calls `onSettled` either way. */
export function useTrackerWrite(onSettled) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const showNotice = useNotice()

  return useSingleFlight(async (thunk) => {
    await dispatch(thunk).catch((error) => showNotice(describeError(t, error)))
    onSettled()
  })
}
