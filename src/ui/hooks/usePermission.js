import { useCallback, useEffect, useState } from 'react'

import { usePlatform } from './usePlatform'

/** `status` is null until the first check, and is checked again when the user returns from the system settings. */
export function usePermission(name) {
  const { appState, permissions } = usePlatform()
  const [status, setStatus] = useState(null)

  useEffect(() => {
    async function checkStatus() {
      const checkedStatus = await permissions.check(name)
      // On Android only request() can report 'blocked'; check() reports the same state as 'denied'.
      setStatus((previous) => (previous === 'blocked' && checkedStatus === 'denied' ? previous : checkedStatus))
    }
    checkStatus()
    return appState.onChange((isActive) => isActive && checkStatus())
  }, [appState, name, permissions])

  const request = useCallback(async () => {
    const requestedStatus = await permissions.request(name)
    setStatus(requestedStatus)
    return requestedStatus
  }, [name, permissions])

  const openSettings = useCallback(() => permissions.openSettings(), [permissions])

  return { status, request, openSettings }
}
