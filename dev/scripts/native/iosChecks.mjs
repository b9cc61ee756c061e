import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'

import plist from 'plist'
import xcode from 'xcode'

import { assertIncludesAll, findAll, hasFile, listFiles, readJson, readText, readXml, resolvePath } from './project.mjs'

const APP_DIRECTORY = 'ios/Cordata'
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts'

const readPlist = (name) => plist.parse(readText(`${APP_DIRECTORY}/${name}`))
const listNames = (directory, pattern) => listFiles(directory, pattern).map((file) => path.basename(file))
const unquote = (value) => String(value).replace(/^"|"$/g, '')

/** The Xcode project's objects by id. */
function readProjectObjects() {
  const sections = xcode.project(resolvePath('ios/Cordata.xcodeproj/project.pbxproj')).parseSync().hash.project.objects
  const entries = Object.values(sections).flatMap((section) => Object.entries(section))
  return new Map(entries.filter(([id]) => !id.endsWith('_comment')))
}

const listObjects = (objects, isa) => [...objects.values()].filter((object) => object.isa === isa)

function listPhaseFiles(isa) {
  const objects = readProjectObjects()
  const [phase] = listObjects(objects, isa)
  return phase.files.map(({ value }) => unquote(objects.get(objects.get(value).fileRef).name))
}

function checkXmlFiles() {
  listFiles(APP_DIRECTORY, /\.(plist|entitlements|xcprivacy)$/).forEach(readXml)
  listFiles('ios/Cordata.xcodeproj', /\.xcscheme$/).forEach(readXml)
}

function checkProjectReferences() {
  const objects = readProjectObjects()
  const projectText = listFiles('ios/Cordata.xcodeproj', /\.(pbxproj|xcscheme)$/)
    .map(readText)
    .join('\n')
  assertIncludesAll([...objects.keys()], findAll(projectText, /\b([0-9A-F]{24})\b/g), "the project's objects")

  const files = [
    ...listObjects(objects, 'PBXFileReference')
      .filter(({ sourceTree }) => unquote(sourceTree) === '<group>')
      .map((reference) => unquote(reference.path))
      // `pod install` writes these.
      .filter((file) => !file.startsWith('Target Support Files/')),
    ...findAll(projectText, /(?:INFOPLIST_FILE|_ENTITLEMENTS|_BRIDGING_HEADER) = (.+);/g).map(unquote),
    ...findAll(readText('ios/Podfile'), /require_relative '(.+)'/g).map((file) => `${file}.rb`),
    ...findAll(readText('ios/Podfile'), /'(\.\.\/node_modules\/[^']+)'(?:,|\n\n +config)/g)
  ]
  for (const file of files) assert.ok(hasFile(`ios/${file}`), `ios/${file} does not exist`)
}

function checkBuildPhases() {
  assertIncludesAll(
    listPhaseFiles('PBXSourcesBuildPhase'),
    listNames(APP_DIRECTORY, /\.swift$/),
    'the compiled sources'
  )
  const expectedResources = [
    ...listNames('assets/fonts', /\.ttf$/),
    ...findAll(readText('src/platform/notifications.js'), /'(\w+\.wav)'/g),
    ...['Images.xcassets', 'InfoPlist.strings', 'PrivacyInfo.xcprivacy']
  ]
  assertIncludesAll(listPhaseFiles('PBXResourcesBuildPhase'), expectedResources, 'the bundled resources')
}

function checkInfoPlist() {
  const info = readPlist('Info.plist')
  const fonts = [...listNames('assets/fonts', /\.ttf$/), ...listNames(ICON_FONT_DIRECTORY, /\.ttf$/)]
  assert.deepEqual(new Set(info.UIAppFonts), new Set(fonts))
  assertIncludesAll(info.UIBackgroundModes, ['bluetooth-central', 'location'], 'UIBackgroundModes')
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false)

  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
  const expectedFiles = [
    `${scene.UISceneDelegateClassName.split('.').at(-1)}.swift`,
    `Images.xcassets/${info.UILaunchScreen.UIColorName}.colorset`,
    `Images.xcassets/${info.UILaunchScreen.UIImageName}.imageset`
  ]
  for (const file of expectedFiles) assert.ok(hasFile(`${APP_DIRECTORY}/${file}`), `${file} does not exist`)
}

function checkAssetCatalog() {
  for (const file of listFiles(`${APP_DIRECTORY}/Images.xcassets`, /Contents\.json$/)) {
    for (const { filename } of readJson(file).images ?? []) {
      assert.ok(hasFile(path.join(path.dirname(file), filename)), `${filename} does not exist`)
    }
  }
}

function checkPermissionTexts() {
  const info = readPlist('Info.plist')
  const languages = fs.readdirSync(resolvePath('src/i18n/resources'))
  assert.deepEqual(new Set(info.CFBundleLocalizations), new Set(languages))

  const expectedKeys = [
    ...Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary)
  ]
  for (const language of languages) {
    const file = `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`
    assertIncludesAll(findAll(readText(file), /^"(\w+)" = "[^"]+";$/gm), expectedKeys, file)
  }
}

function checkVersion() {
  const versions = findAll(readText('ios/Cordata.xcodeproj/project.pbxproj'), /MARKETING_VERSION = (.+);/g)
  assert.deepEqual(new Set(versions), new Set([readJson('package.json').version]))
}

export const IOS_CHECKS = {
  'iOS: the plists and the scheme parse': checkXmlFiles,
  'iOS: the Xcode project parses, and its objects and files exist': checkProjectReferences,
  'iOS: every source, font and sound is in a build phase': checkBuildPhases,
  'iOS: Info.plist names the fonts, background modes, scene and launch screen': checkInfoPlist,
  "iOS: the asset catalog's images exist": checkAssetCatalog,
  'iOS: every permission prompt has all five languages': checkPermissionTexts,
  'iOS: MARKETING_VERSION is the version in package.json': checkVersion
}
