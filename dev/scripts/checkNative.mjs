// Checks everything in the native projects that can be checked without the Android and Apple SDKs.
import { ANDROID_CHECKS } from './native/androidChecks.mjs'
import { HERMES_CHECKS } from './native/hermesChecks.mjs'
import { IOS_CHECKS } from './native/iosChecks.mjs'
import { SHARED_CHECKS } from './native/sharedChecks.mjs'

const checks = { ...SHARED_CHECKS, ...ANDROID_CHECKS, ...IOS_CHECKS, ...HERMES_CHECKS }

for (const [description, runCheck] of Object.entries(checks)) {
  try {
    await runCheck()
    console.log(`ok      ${description}`)
  } catch (error) {
    console.error(`FAILED  ${description}\n${error.message}`)
    process.exitCode = 1
  }
}
