// Usage: node dev/run.js dev/faults/writeStorageFixture.js
// Writes the storage of a phone in use to test/fixtures/, named after the current schema and state versions.
import fs from 'node:fs'
import path from 'node:path'

import { saveContact } from '../../src/store/contacts'
import { SCHEMA_MIGRATIONS } from '../../src/store/db/schema'
import { draftSaved } from '../../src/store/drafts'
import { STATE_VERSION } from '../../src/store/migrations'
import { sendLocationMessage, sendText } from '../../src/store/outbox'
import { startPositionSharing } from '../../src/store/positionSharing'
import { startSos } from '../../src/store/sos'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { createWorld } from '../world'

import { exportStorage } from './phoneStorage'

const FILE_NAME = `phoneStorage.schema${SCHEMA_MIGRATIONS.length}.state${STATE_VERSION}.json`

async function main() {
  const world = createWorld()
  const anna = await world.addPhone({ name: 'Anna', language: 'it', tracker: true })
  const bruno = await world.addPhone({ name: 'Bruno' })
  const groupId = await world.createGroup('Alta Via 1', [anna, bruno])
  world.mesh.addStranger({ name: 'Rifugio Averau' })

  await anna.dispatch(sendText(groupId, 'Delivered'))
  const position = { lat: 46.5039, lon: 12.04617, altitude: 2255, accuracy: 8, at: world.clock.now() }
  await bruno.dispatch(sendLocationMessage(groupId, position))
  await world.clock.advance(5 * MINUTE_MS)

  anna.setInternet(false)
  anna.tracker.powerOff()
  await anna.dispatch(sendText(groupId, 'Queued'))
  await anna.dispatch(saveContact({ name: 'Mamma', phone: '+39 333 123 4567' }))
  anna.dispatch(draftSaved({ groupId, text: 'Draft' }))
  await anna.dispatch(startPositionSharing(groupId, HOUR_MS))
  await anna.dispatch(startSos(groupId))
  await world.clock.advance(SECOND_MS)
  world.stop()

  const filePath = path.join(__dirname, '../../test/fixtures', FILE_NAME)
  fs.writeFileSync(filePath, `${JSON.stringify(exportStorage(anna.platform), null, 2)}\n`)
  console.log(filePath)
}

main()
