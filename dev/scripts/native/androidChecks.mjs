import assert from 'node:assert/strict'
import path from 'node:path'

import { assertIncludesAll, findAll, hasFile, listFiles, readText, readXml } from './project.mjs'

const MAIN_DIRECTORY = 'android/app/src/main'
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`

const getName = (element) => element.getAttribute('android:name')
const isRemoved = (element) => element.getAttribute('tools:node') === 'remove'
const listManifestElements = (...tags) => tags.flatMap((tag) => [...readXml(MANIFEST_PATH).getElementsByTagName(tag)])

const listPermissions = () =>
  listManifestElements('uses-permission')
    .filter((element) => !isRemoved(element))
    .map((element) => getName(element).replace('android.permission.', ''))

/** Every resource as `type/name`. */
function listResources() {
  return listFiles(`${MAIN_DIRECTORY}/res`, /\.\w+$/).flatMap((file) => {
    const type = path.basename(path.dirname(file)).split('-')[0]
    if (type !== 'values') return [`${type}/${path.parse(file).name}`]
    const definitions = [...readXml(file).documentElement.childNodes].filter((node) => node.tagName)
    return definitions.map((element) => `${element.tagName}/${element.getAttribute('name')}`)
  })
}

function checkResourceReferences() {
  const xml = listFiles(MAIN_DIRECTORY, /\.xml$/)
    .map(readText)
    .join('\n')
  const kotlin = listFiles(MAIN_DIRECTORY, /\.kt$/).map(readText).join('\n')
  const adapter = readText('src/platform/notifications.js')
  const references = [
    // AppCompat defines the abc_ resources.
    ...findAll(xml, /[">]@(\w+\/\w+)/g).filter((reference) => !reference.includes('/abc_')),
    ...findAll(kotlin, /\bR\.(\w+\.\w+)/g).map((reference) => reference.replace('.', '/')),
    ...findAll(kotlin, /\/(raw\/\w+)/g),
    ...findAll(adapter, /smallIcon: '(\w+)'/g).map((name) => `drawable/${name}`)
  ]
  assertIncludesAll(listResources(), references, 'the resources')
}

function checkComponentClasses() {
  const names = listManifestElements('application', 'activity', 'service', 'receiver').map(getName)
  for (const name of names.filter((candidate) => candidate.startsWith('.'))) {
    const file = `${MAIN_DIRECTORY}/java/app/cordata${name.replaceAll('.', '/')}.kt`
    assert.ok(hasFile(file), `${file} does not exist`)
  }
}

function checkPermissions() {
  const serviceTypes = listManifestElements('service')
    .filter((element) => !isRemoved(element))
    .flatMap((element) => element.getAttribute('android:foregroundServiceType').split('|'))
  const expectedPermissions = [
    ...findAll(readText('src/platform/permissions.js'), /\bANDROID\.(\w+)/g),
    ...serviceTypes.map((type) => `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`),
    ...['FOREGROUND_SERVICE', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE', 'WAKE_LOCK']
  ]
  assertIncludesAll(listPermissions(), expectedPermissions, "the manifest's permissions")
}

function checkPrivacySettings() {
  const [application] = listManifestElements('application')
  assert.equal(application.getAttribute('android:allowBackup'), 'false')
  assert.ok(application.hasAttribute('android:dataExtractionRules'), 'dataExtractionRules is not set')
  assert.equal(application.getAttribute('android:usesCleartextTraffic'), '${usesCleartextTraffic}')

  const exportedComponents = listManifestElements('activity', 'service', 'receiver', 'provider').filter(
    (element) => !isRemoved(element) && element.getAttribute('android:exported') !== 'false'
  )
  assert.deepEqual(exportedComponents.map(getName), ['.MainActivity'])
  assertIncludesAll(
    listManifestElements('service').filter(isRemoved).map(getName),
    ['com.google.android.datatransport.runtime.backends.TransportBackendDiscovery'],
    'the removed services'
  )
}

function checkLocationLibraryVersion() {
  const mapsScript = readText('node_modules/react-native-maps/android/build.gradle')
  assert.deepEqual(
    findAll(readText('android/build.gradle'), /playServicesLocationVersion = "(.+)"/g),
    findAll(mapsScript, /'googlePlayServicesLocationVersion', '(.+?)'/g)
  )
}

export const ANDROID_CHECKS = {
  'Android: every XML file parses': () => listFiles(MAIN_DIRECTORY, /\.xml$/).forEach(readXml),
  'Android: every referenced resource exists': checkResourceReferences,
  "Android: the manifest's components have a class": checkComponentClasses,
  'Android: the manifest declares the permissions that the code needs': checkPermissions,
  'Android: no backup, release cleartext, exported service or ML Kit upload': checkPrivacySettings,
  'Android: geolocation and maps use one version of Play services': checkLocationLibraryVersion
}
