import { createWorld } from '../../dev/world'
import {
  fixReadinessCheck,
  refreshReadiness,
  selectHasReadinessProblem,
  selectReadinessChecks,
  setListeningEnabled
} from '../../src/store/readiness'
import { SECOND_MS } from '../../src/tools/durations'

let world, phone

async function setUpPhone(os) {
  world = createWorld()
  phone = await world.addPhone({ name: 'Anna', os })
}

async function listChecks(expectedStatus) {
  await phone.dispatch(refreshReadiness())
  return phone
    .select(selectReadinessChecks)
    .filter(({ status }) => status === expectedStatus)
    .map(({ name }) => name)
}

describe('on Android', () => {
  beforeEach(() => setUpPhone('android'))

  it('passes every check on a phone that allows everything', async () => {
    expect(await listChecks('failed')).toEqual([])
  })

  it.each([
    ['notifications', ({ permissions }) => permissions.setStatus('notifications', 'denied')],
    ['sound', ({ notifications }) => notifications.setSosSettings({ isAudible: false })],
    ['doNotDisturb', ({ notifications }) => notifications.setSosSettings({ overridesDoNotDisturb: false })],
    ['battery', ({ backgroundService }) => backgroundService.setBatteryRestrictions({ isOptimized: true })],
    ['location', ({ permissions }) => permissions.setStatus('location', 'blocked')],
    ['preciseLocation', ({ permissions }) => permissions.setLocationPrecise(false)]
  ])('fails only the %s check when that setting is wrong', async (name, changeSetting) => {
    changeSetting(phone.platform)

    expect(await listChecks('failed')).toEqual([name])
  })

  it("leaves a vendor's battery manager to the user", async () => {
    phone.platform.backgroundService.setBatteryRestrictions({ hasVendorManager: true })

    expect(await listChecks('manual')).toEqual(['vendorBattery'])
  })

  it('notices a setting that changed while the app was hidden', async () => {
    phone.platform.appState.setActive(false)
    phone.platform.permissions.setStatus('notifications', 'denied')

    phone.platform.appState.setActive(true)
    await world.clock.advance(SECOND_MS)

    expect(phone.select(selectHasReadinessProblem)).toBe(true)
  })

  it('opens the settings when a request reveals a blocked permission', async () => {
    phone.platform.permissions.setStatus('notifications', 'denied')
    phone.platform.permissions.setPromptAnswer('notifications', 'blocked')

    await phone.dispatch(fixReadinessCheck('notifications'))

    expect(phone.platform.permissions.settingsOpenCount).toBe(1)
  })
})

describe('on iOS', () => {
  beforeEach(() => setUpPhone('ios'))

  it('fails the listening check until it is switched on', async () => {
    expect(await listChecks('failed')).toEqual(['listening'])

    await phone.dispatch(setListeningEnabled(true))

    expect(await listChecks('failed')).toEqual([])
  })

  it('fails the listening check without the location permission', async () => {
    await phone.dispatch(setListeningEnabled(true))

    phone.platform.permissions.setStatus('location', 'blocked')

    expect(await listChecks('failed')).toEqual(['listening', 'location'])
  })

  it('accepts a refusal in the prompt without opening the settings', async () => {
    phone.platform.permissions.setStatus('location', 'denied')
    phone.platform.permissions.setPromptAnswer('location', 'blocked')

    await phone.dispatch(fixReadinessCheck('location'))

    expect(phone.platform.permissions.settingsOpenCount).toBe(0)
  })

  it('opens the settings for a permission that was refused earlier', async () => {
    phone.platform.permissions.setStatus('location', 'blocked')

    await phone.dispatch(fixReadinessCheck('location'))

    expect(phone.platform.permissions.settingsOpenCount).toBe(1)
  })
})
