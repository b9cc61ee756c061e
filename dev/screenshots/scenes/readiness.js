import { completeOnboarding } from '../../../src/store/profile'
import { setListeningEnabled } from '../../../src/store/readiness'
import { defineScenes } from '../defineScenes'

const PAGE_SCROLL_RATIO = 0.8
const NARROW_WIDTH = 360

async function showReadiness({ world, language, show }, { os, prepare = () => {} }) {
  const phone = await world.addPhone({ language, os })
  await prepare(phone)
  await phone.dispatch(completeOnboarding({ displayName: 'Giulia' }))
  await show(phone, 'Readiness')
}

/** Captures the top of the screen and, for a tall one, its middle. The scene's last image shows the end. */
async function capturePages({ capture, scroll }, pageCounts) {
  const pageCount = window.innerWidth < NARROW_WIDTH ? pageCounts.narrow : pageCounts.regular
  for (let page = 1; page <= pageCount; page += 1) {
    await capture(`page-${page}`)
    await scroll(window.innerHeight * PAGE_SCROLL_RATIO)
  }
  await scroll()
}

function restrictAndroid({ platform }) {
  platform.notifications.setSosSettings({ isAudible: false, overridesDoNotDisturb: false })
  platform.backgroundService.setBatteryRestrictions({ isOptimized: true, hasVendorManager: true })
  platform.permissions.setLocationPrecise(false)
}

async function denyPermissions(phone) {
  await phone.dispatch(setListeningEnabled(true))
  phone.platform.permissions.setStatus('notifications', 'blocked')
  phone.platform.permissions.setStatus('location', 'blocked')
}

const replaceCheck = (check) => (phone) => {
  phone.platform.backgroundService.getBatteryRestrictions = check
}

defineScenes({
  async 'android-ready'(tools) {
    await showReadiness(tools, { os: 'android' })
    await capturePages(tools, { regular: 1, narrow: 1 })
  },
  async 'android-restricted'(tools) {
    await showReadiness(tools, { os: 'android', prepare: restrictAndroid })
    await capturePages(tools, { regular: 2, narrow: 5 })
  },
  async 'ios-default'(tools) {
    await showReadiness(tools, { os: 'ios' })
    await capturePages(tools, { regular: 1, narrow: 4 })
  },
  async 'ios-denied'(tools) {
    await showReadiness(tools, { os: 'ios', prepare: denyPermissions })
    await capturePages(tools, { regular: 1, narrow: 3 })
  },
  async 'test-alarm'(tools) {
    await showReadiness(tools, { os: 'ios', prepare: (phone) => phone.dispatch(setListeningEnabled(true)) })
    await tools.press(tools.t('alerts:test.action'))
  },
  loading: (tools) => showReadiness(tools, { os: 'android', prepare: replaceCheck(() => new Promise(() => {})) }),
  error: (tools) =>
    showReadiness(tools, { os: 'android', prepare: replaceCheck(() => Promise.reject(new Error('No power manager'))) })
})
