import { useRef, useState } from 'react'

import { useTranslation } from 'react-i18next'

import { useNotice } from './useNotice'

/**
 * Returns `[run, isRunning]`. `run` ignores calls while `action` is pending, so a double tap acts
 * once. A rejection of `action` is shown as a notice: `errorMessages[error.reason]`, else `errorMessage`.
 */
export function useSingleFlight(action, { errorMessage, errorMessages = {} } = {}) {
  const { t } = useTranslation()
  const showNotice = useNotice()
  const [isRunning, setIsRunning] = useState(false)
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false)

  async function run(...parameters) {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    try {
      await action(...parameters)
    } catch (error) {
      console.warn('User action failed:', error)
      showNotice(errorMessages[error.reason] ?? errorMessage ?? t('common:errors.saveFailed'))
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }

  return [run, isRunning]
}
