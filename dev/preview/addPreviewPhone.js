import { createFakeCamera } from '../fakes/camera'
import { createFakeClipboard } from '../fakes/clipboard'
import { createFakeCrypto } from '../fakes/crypto'
import { SAMPLE_POSITIONS } from '../sampleData'

const OWN_TRACKER_RSSI = -45
const clipboard = createFakeClipboard()

/** A fresh install on the Alta Via 1, beside a factory-fresh tracker. All phones share one clipboard. */
export async function addPreviewPhone(world, index) {
  const camera = createFakeCamera()

  // Unseeded, because the real server remembers the identifiers of earlier page loads.
  const phone = await world.addPhone({
    adapters: { crypto: createFakeCrypto(), clipboard, QrScanner: camera.QrScanner }
  })
  const positions = Object.values(SAMPLE_POSITIONS)
  let position = positions[index % positions.length]
  const tracker = world.mesh.addTracker({ position })

  phone.platform.ble.setRssi(tracker, OWN_TRACKER_RSSI)
  phone.platform.location.setPosition(position)
  for (const name of ['location', 'notifications']) phone.platform.permissions.setStatus(name, 'denied')

  return Object.assign(phone, {
    label: `Phone ${index + 1}`,
    camera,
    tracker,
    setHasFix: (hasFix) => phone.platform.location.setPosition(hasFix ? position : null),
    walkNorth() {
      position = { ...position, lat: position.lat + 0.002 }
      phone.platform.location.setPosition(position)
      tracker.setPosition(position)
    }
  })
}
