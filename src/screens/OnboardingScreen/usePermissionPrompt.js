import { useState } from 'react'

import { usePermission } from '../../ui'

/** A permission, and whether the user has answered its system prompt during onboarding. */
export function usePermissionPrompt(name) {
  const { status, request, openSettings } = usePermission(name)
  const [wasAsked, setWasAsked] = useState(false)

  async function showPrompt() {
    await request()
    setWasAsked(true)
  }

  return { name, status, isUnanswered: status === 'denied' && !wasAsked, showPrompt, openSettings }
}
