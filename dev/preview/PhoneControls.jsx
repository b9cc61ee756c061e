import { useState } from 'react'

import { readQrCode } from './readQrCode'
import { usePolling } from './usePolling'

/** The surroundings of one phone, and what it hands to its operating system. */
export function PhoneControls({ phone, mesh, onRestart }) {
  const { camera, platform, tracker } = phone
  const [scanProblem, setScanProblem] = useState('')
  const openedUrl = platform.links.openedUrls.at(-1)
  const sharedText = platform.share.sharedTexts.at(-1)?.message
  usePolling()

  async function scanCode() {
    const text = await readQrCode()
    if (!text) setScanProblem('No phone shows a QR code.')
    else setScanProblem(camera.show(text) ? '' : 'Open Join on this phone first.')
  }

  return (
    <div className="controls" role="group" aria-label="Controls">
      <Toggle label="Internet" onChange={phone.setInternet} />
      <Toggle label="GPS fix" onChange={phone.setHasFix} />
      <Toggle label="Tracker on" onChange={(isOn) => (isOn ? tracker.powerOn() : tracker.powerOff())} />
      <Toggle label="In radio range" onChange={(isInRange) => mesh.setInRange(tracker, isInRange)} />
      <button onClick={scanCode}>Scan QR code</button>
      <button onClick={phone.walkNorth}>Walk 200 m north</button>
      <button onClick={onRestart}>Restart app</button>
      <output>{scanProblem || `Its tracker is ${tracker.bleName}.`}</output>
      {sharedText && <output>Shared: {sharedText}</output>}
      {openedUrl && <output>Opened: {openedUrl}</output>}
      {platform.notifications.listDisplayed().map(({ id, title, body }) => (
        <button key={id} onClick={() => platform.notifications.press(id)}>
          Notification: {title}, {body}
        </button>
      ))}
    </div>
  )
}

function Toggle({ label, onChange }) {
  return (
    <label>
      <input type="checkbox" defaultChecked onChange={(event) => onChange(event.target.checked)} /> {label}
    </label>
  )
}
