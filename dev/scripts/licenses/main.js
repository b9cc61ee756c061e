// npm run licenses: writes the copyright notices and licence texts that the Licences screen shows.
import fs from 'node:fs'

import { format, resolveConfig } from 'prettier'

import { collectLicenses, OUTPUT_PATH } from './collectLicenses'

async function writeLicenses() {
  const licenses = collectLicenses()
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }
  fs.writeFileSync(OUTPUT_PATH, await format(JSON.stringify(licenses), options))
  console.log(`${OUTPUT_PATH}: ${licenses.works.length} works, ${licenses.texts.length} licence texts`)
}

writeLicenses()
