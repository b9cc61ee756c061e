import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import {
  assertIncludesAll,
  findAll,
  hasFile,
  listFiles,
  REACT_NATIVE_CLI,
  readJson,
  readText,
  resolvePath,
  ROOT_DIRECTORY
} from './project.mjs'

const ANDROID_ONLY_PACKAGE = 'react-native-vision-camera-barcode-scanner'
const CODEGEN_SCRIPT = resolvePath('node_modules/react-native/scripts/generate-codegen-artifacts.js')

const runNode = (args) => execFileSync(process.execPath, args, { cwd: ROOT_DIRECTORY, encoding: 'utf8', stdio: 'pipe' })

function checkAutolinking() {
  const { dependencies } = JSON.parse(runNode([REACT_NATIVE_CLI, 'config']))
  const listLinked = (platform) => Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform])
  const nativePackages = Object.keys(readJson('package.json').dependencies).filter((name) =>
    hasFile(`node_modules/${name}/android/build.gradle`)
  )

  assertIncludesAll(listLinked('android'), nativePackages, "Android's linked packages")
  assert.deepEqual(
    nativePackages.filter((name) => !listLinked('ios').includes(name)),
    [ANDROID_ONLY_PACKAGE]
  )
}

function checkCodegen() {
  for (const platform of ['android', 'ios']) {
    const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cordata-codegen-'))
    try {
      runNode([CODEGEN_SCRIPT, '--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory])
      const outputFiles = fs.readdirSync(outputDirectory, { recursive: true })
      assert.ok(
        outputFiles.some((name) => name.endsWith('.h')),
        `Codegen wrote no header for ${platform}`
      )
    } finally {
      fs.rmSync(outputDirectory, { recursive: true })
    }
  }
}

function checkBuildSettings() {
  const usedNames = [
    ...findAll(readText('src/platform/config.js'), /Config\.([A-Z_]+)/g),
    ...findAll(readText('android/app/build.gradle'), /buildSettings\.([A-Z_]+)/g),
    ...findAll(readText('ios/Cordata/AppDelegate.swift'), /env\(\)\?\["(\w+)"\]/g),
    ...findAll(readText('ios/Cordata/Cordata.entitlements'), /\$\((\w+)\)/g),
    ...findAll(readText('ios/Cordata.xcodeproj/project.pbxproj'), /(?:_TEAM|_PROJECT_VERSION) = "\$\((\w+)\)"/g)
  ]
  assert.deepEqual(new Set(findAll(readText('.env.example'), /^(\w+)=/gm)), new Set(usedNames))
}

function checkComponentName() {
  const mountedNames = [
    ...findAll(readText('android/app/src/main/java/app/cordata/MainActivity.kt'), /ComponentName\(\).*"(\w+)"/g),
    ...findAll(readText('ios/Cordata/SceneDelegate.swift'), /withModuleName: "(\w+)"/g)
  ]
  assert.deepEqual(new Set(mountedNames), new Set([readJson('app.json').name]))
}

function checkNativeModuleCalls() {
  const readAll = (files) => files.map(readText).join('\n')
  const kotlin = readAll(listFiles('android/app/src/main/java', /\.kt$/))
  const javaScript = readAll(listFiles('src/platform', /\.js$/))

  assert.deepEqual(
    new Set(findAll(javaScript, /CordataBackground\??\.(\w+)\(/g)),
    new Set(findAll(kotlin, /@ReactMethod\s+fun (\w+)/g))
  )
  assert.deepEqual(
    new Set(findAll(javaScript, /(?:start|stop)Service\('(\w+)'/g)),
    new Set(findAll(kotlin, /^ +([A-Z]+)\(\d+, \w+Service::class/gm))
  )
  assert.deepEqual(findAll(javaScript, /registerHeadlessTask\('(\w+)'/g), findAll(kotlin, /TASK_NAME = "(\w+)"/g))
  assert.deepEqual(findAll(javaScript, /Emitter\.addListener\('(\w+)'/g), findAll(kotlin, /_EVENT = "(\w+)"/g))
}

export const SHARED_CHECKS = {
  'every native package is autolinked, and ML Kit on Android only': checkAutolinking,
  'codegen runs for both systems': checkCodegen,
  '.env.example lists exactly the settings that the builds read': checkBuildSettings,
  'both systems mount the component that index.js registers': checkComponentName,
  "JavaScript's calls match the Kotlin module": checkNativeModuleCalls,
  'op-sqlite is built with SQLCipher': () => assert.equal(readJson('package.json')['op-sqlite'].sqlcipher, true)
}
