import { useState } from 'react'

import { SAMPLE_POSITIONS } from '../sampleData'
import { readQrCode } from './readQrCode'
import { usePolling } from './usePolling'

const COMPANION_NAME = 'Hans'

/** Someone on the Meshtastic app, who sees the group's radio channel as plain text. */
export function CompanionPanel({ mesh }) {
  const [companion] = useState(() => mesh.addCompanion({ name: COMPANION_NAME, position: SAMPLE_POSITIONS.hans }))
  const [hasChannel, setHasChannel] = useState(false)
  const [sentMessages, setSentMessages] = useState([])
  const messages = [...companion.messages, ...sentMessages].sort((a, b) => a.at - b.at)
  usePolling()

  async function scanChannel() {
    const url = await readQrCode()
    if (!url?.includes('meshtastic.org')) return
    companion.joinFromUrl(url)
    companion.announceName()
    setHasChannel(true)
  }

  function sendText(formData) {
    const text = formData.get('text')
    setSentMessages([...sentMessages, { at: Date.now(), packetId: companion.sendText(text), text, isOwn: true }])
  }

  return (
    <section aria-label="Companion">
      <h2>{COMPANION_NAME}, on the Meshtastic app</h2>
      {hasChannel ? (
        <form className="controls" action={sendText}>
          <input name="text" aria-label="Message" required autoComplete="off" />
          <button>Send</button>
        </form>
      ) : (
        <>
          <p>On a phone, open Invite, then “Radio channel for other apps”.</p>
          <button onClick={scanChannel}>Scan channel code</button>
        </>
      )}
      <ol>
        {messages.map(({ packetId, text, isOwn }) => (
          <li key={packetId}>
            {isOwn ? `${COMPANION_NAME}: ${text}` : text}{' '}
            {!isOwn && <button onClick={() => companion.sendReaction(packetId, '👍')}>React</button>}
          </li>
        ))}
      </ol>
    </section>
  )
}
