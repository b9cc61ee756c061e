import { useCallback } from 'react'

import { useTranslation } from 'react-i18next'

import { useNotice, usePlatform } from '../../../ui'
import { FAILURE_VIBRATION } from '../vibrations'

/** Returns the rejection handler for an action that could not be stored. */
export function useSaveFailureNotice() {
  const { t } = useTranslation()
  const { haptics } = usePlatform()
  const showNotice = useNotice()

  return useCallback(
    (error) => {
      console.warn('Chat action could not be stored:', error)
      haptics.vibrate(FAILURE_VIBRATION)
      showNotice(t('common:errors.saveFailed'))
    },
    [haptics, showNotice, t]
  )
}
