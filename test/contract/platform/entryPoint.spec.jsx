import { render } from '@testing-library/react-native'

import { createAppProcess } from '../../../dev/fakes/appProcess'
import { createWorld } from '../../../dev/world'
import { createRootComponent } from '../../../src/platform/createRootComponent'
import { startSos } from '../../../src/store/sos'
import { MINUTE_MS } from '../../../src/tools/durations'

const INVITE_LINK = 'https://cordata.example/join#abc'

let world
let anna
let bruno
let groupId
let appProcess

beforeEach(async () => {
  world = createWorld()
  anna = await world.addPhone({ name: 'Anna' })
  bruno = await world.addPhone({ name: 'Bruno' })
  groupId = await world.createGroup('Alta Via 1', [anna, bruno])
})

afterEach(() => {
  appProcess.kill()
  world.stop()
})

/** Kills the app on `phone` and evaluates index.js on its fakes, as a service or Bluetooth does. Mounts nothing. */
function launchHidden(phone) {
  phone.kill()
  phone.platform.appState.setActive(false)
  appProcess = createAppProcess(phone.platform)
  const registry = { registerComponent: jest.fn(), registerHeadlessTask: jest.fn() }

  jest.resetModules()
  jest.doMock('../../../src/App', () => ({ App: () => null }))
  jest.doMock('../../../src/platform', () => ({
    createNativePlatform: () => appProcess.platform,
    createRootComponent,
    registerHeadlessTask: registry.registerHeadlessTask
  }))
  require('react-native').AppRegistry.registerComponent = registry.registerComponent
  require('../../../index')
  return registry
}

const countAlerts = async (phone) => (await phone.readMessages(groupId)).filter(({ kind }) => kind === 'sos').length

describe('index.js', () => {
  it('resumes an SOS with no component mounted', async () => {
    await world.clock.runUntil(anna.dispatch(startSos(groupId)))
    await world.clock.advance(MINUTE_MS / 2)
    const alertCount = await countAlerts(bruno)

    launchHidden(anna)
    await world.clock.advance(2 * MINUTE_MS)

    expect(await countAlerts(bruno)).toBe(alertCount + 2)
  })

  it('starts on opening the app when storage was unreadable at launch', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    await world.clock.runUntil(anna.dispatch(startSos(groupId)))
    anna.platform.secureStorage.setReadable(false)
    launchHidden(anna)
    await world.clock.advance(2 * MINUTE_MS)
    const alertCount = await countAlerts(bruno)

    anna.platform.secureStorage.setReadable(true)
    anna.platform.appState.setActive(true)
    await world.clock.advance(MINUTE_MS)

    expect(await countAlerts(bruno)).toBeGreaterThan(alertCount)
  })

  it("registers the services' headless task while the bundle loads", () => {
    expect(launchHidden(anna).registerHeadlessTask).toHaveBeenCalledTimes(1)
  })

  it('passes on the link that opened an iOS scene', () => {
    const [[, getRootComponent]] = launchHidden(anna).registerComponent.mock.calls
    const Root = getRootComponent()
    const listener = jest.fn()
    anna.platform.links.onUrl(listener)

    render(<Root launchUrl={INVITE_LINK} />)

    expect(listener.mock.calls).toEqual([[INVITE_LINK]])
  })
})
