import { useState } from 'react'

import { useSelector } from 'react-redux'

import { selectSosSession } from '../../store/sos'
import { useGroup } from '../../ui'
import { SosScreenLayout } from '../../ui/sos'
import { ActiveSos } from './components/ActiveSos'
import { CancelledSos } from './components/CancelledSos'
import { IdleSos } from './components/IdleSos'

/** A phone has one SOS at a time, so an active one is shown whichever group opened the screen. */
export function SosScreen({ route }) {
  const session = useSelector(selectSosSession)
  const [lastSession, setLastSession] = useState(session)
  if (session && session !== lastSession) setLastSession(session)
  const group = useGroup(lastSession?.groupId ?? route.params.groupId)
  if (!group) return null

  // The key resets the scroll position, so that each state opens at its heading.
  const stateName = session ? 'active' : lastSession ? 'cancelled' : 'idle'
  return (
    <SosScreenLayout key={stateName} group={group} isActive={stateName === 'active'}>
      {stateName === 'idle' && <IdleSos group={group} />}
      {stateName === 'active' && <ActiveSos session={session} />}
      {stateName === 'cancelled' && <CancelledSos session={lastSession} onRestart={() => setLastSession(null)} />}
    </SosScreenLayout>
  )
}
