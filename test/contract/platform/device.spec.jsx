import { createFakeAppState } from '../../../dev/fakes/appState'
import { createFakeBackgroundService } from '../../../dev/fakes/backgroundService'
import { createFakeClipboard } from '../../../dev/fakes/clipboard'
import { createFakeLinks } from '../../../dev/fakes/links'
import { createFakeLocale } from '../../../dev/fakes/locale'
import { createFakePushGateway } from '../../../dev/fakes/pushGateway/fake'
import { createFakeShare } from '../../../dev/fakes/share'
import { unreachablePushGateway } from '../../../src/platform/pushGateway'
import { loadOnSystem } from './loadOnSystem'

const INVITE_LINK = 'https://cordata.example/join#abc'

const pairOf = (createAdapter, createFake) => [
  ['adapter', createAdapter],
  ['fake', createFake]
]

function createAppStateAdapter() {
  const { AppState } = loadOnSystem('ios')
  AppState.currentState = 'active'
  function setState(state) {
    AppState.currentState = state
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state))
  }
  // iOS passes through 'inactive' in both directions.
  const setActive = (isActive) => ['inactive', isActive ? 'active' : 'background'].forEach(setState)
  return { ...require('../../../src/platform/appState').appState, setActive }
}

describe.each(pairOf(createAppStateAdapter, createFakeAppState))('the app state %s', (_, createAppState) => {
  it('reports each change once', () => {
    const appState = createAppState()
    const changes = []
    appState.onChange((isActive) => changes.push([isActive, appState.isActive()]))

    for (const isActive of [true, false, true]) appState.setActive(isActive)

    expect(changes).toEqual([
      [false, false],
      [true, true]
    ])
  })
})

function createLinksAdapter() {
  const { Linking } = loadOnSystem('android')
  return {
    ...require('../../../src/platform/links').createLinks(),
    receiveUrl: (url) => Linking.addEventListener.mock.calls[0][1]({ url }),
    setInitialUrl: (url) => Linking.getInitialURL.mockResolvedValue(url),
    setUnhandledSchemes: () => Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'))
  }
}

describe.each(pairOf(createLinksAdapter, createFakeLinks))('the links %s', (_, createLinks) => {
  it('rejects a URL that no app handles', async () => {
    const links = createLinks()
    links.setUnhandledSchemes(['geo'])

    await expect(links.open('geo:46.5,12.1')).rejects.toThrow()
  })

  it('returns the link that launched the app', async () => {
    const links = createLinks()
    links.setInitialUrl(INVITE_LINK)

    expect(await links.getInitialUrl()).toBe(INVITE_LINK)
  })

  it('reports a link with its fragment', () => {
    const links = createLinks()
    const onUrl = jest.fn()
    links.onUrl(onUrl)

    links.receiveUrl(INVITE_LINK)

    expect(onUrl.mock.calls).toEqual([[INVITE_LINK]])
  })
})

it('the links adapter hands an early link to the first listener only', () => {
  const links = createLinksAdapter()
  const [first, second] = [jest.fn(), jest.fn()]
  links.receiveUrl(INVITE_LINK)

  links.onUrl(first)()
  links.onUrl(second)

  expect([first.mock.calls, second.mock.calls]).toEqual([[[INVITE_LINK]], []])
})

function createShareAdapter() {
  const sharedTexts = []
  async function open({ title, message }) {
    sharedTexts.push({ title, message })
    return { success: false, message: 'dismissed' }
  }
  loadOnSystem('ios', { RNShare: { open, getConstants: () => ({}) } })
  return { ...require('../../../src/platform/share').share, sharedTexts }
}

it.each(pairOf(createShareAdapter, createFakeShare))(
  'the share %s offers the text, and resolves when the sheet is dismissed',
  async (_, createShare) => {
    const share = createShare()

    await share.shareText({ title: 'Alta Via 1', message: INVITE_LINK })

    expect(share.sharedTexts).toEqual([{ title: 'Alta Via 1', message: INVITE_LINK }])
  }
)

function createClipboardAdapter() {
  let content = ''
  loadOnSystem('ios', { RNCClipboard: { getString: async () => content, setString: (text) => (content = text) } })
  return require('../../../src/platform/clipboard').clipboard
}

it.each(pairOf(createClipboardAdapter, createFakeClipboard))(
  'the clipboard %s returns the copied text',
  async (_, createClipboard) => {
    const clipboard = createClipboard()

    clipboard.setText(INVITE_LINK)

    await expect(clipboard.getText()).resolves.toBe(INVITE_LINK)
  }
)

function createLocaleAdapter() {
  const getLocales = () => [{ languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' }]
  loadOnSystem('ios', { RNLocalize: { getLocales, getCountry: () => 'IT' } })
  return require('../../../src/platform/locale').locale
}

it.each(pairOf(createLocaleAdapter, createFakeLocale))(
  'the locale %s returns bare language codes and the country',
  (_, createLocale) => {
    const locale = createLocale()

    expect([locale.getLanguageCodes(), locale.getCountryCode()]).toEqual([['en'], 'IT'])
  }
)

function createBackgroundAdapter() {
  const running = { sos: null, listening: null }
  const { DeviceEventEmitter } = loadOnSystem('android', {
    CordataBackground: {
      startService: async (kind, options) => (running[kind.toLowerCase()] = options),
      stopService: async (kind) => (running[kind.toLowerCase()] = null)
    },
    NotifeeApiModule: { isBatteryOptimizationEnabled: async () => false, getPowerManagerInfo: async () => ({}) }
  })
  const wakeUp = () => DeviceEventEmitter.emit('CordataWakeUp')
  return { ...require('../../../src/platform/backgroundService').backgroundService, running, wakeUp }
}

describe.each(pairOf(createBackgroundAdapter, createFakeBackgroundService))('the background %s', (_, createService) => {
  it('runs the two services independently', async () => {
    const service = createService()
    await service.startSos({ title: 'SOS' })
    await service.startListening({ title: 'Listening' })

    await service.stopListening()

    expect(service.running).toEqual({ sos: { title: 'SOS' }, listening: null })
  })

  it('reports a wake-up until it is unsubscribed', () => {
    const service = createService()
    const onWakeUp = jest.fn()
    const unsubscribe = service.onWakeUp(onWakeUp)

    service.wakeUp()
    unsubscribe()
    service.wakeUp()

    expect(onWakeUp).toHaveBeenCalledTimes(1)
  })

  it('reports the battery restrictions as booleans', async () => {
    expect(await createService().getBatteryRestrictions()).toEqual({ isOptimized: false, hasVendorManager: false })
  })
})

it('the background adapter has nothing to stop on iOS', async () => {
  loadOnSystem('ios', { CordataBackground: undefined, NotifeeApiModule: {} })
  const { backgroundService } = require('../../../src/platform/backgroundService')

  await expect(backgroundService.stopSos()).resolves.toBeUndefined()
})

function createUnreachableFakeGateway() {
  const gateway = createFakePushGateway()
  gateway.setReachable(false)
  return gateway
}

it.each(pairOf(() => unreachablePushGateway, createUnreachableFakeGateway))(
  'the push gateway %s rejects a registration while it is unreachable',
  (_, createGateway) => expect(createGateway().register('token')).rejects.toThrow()
)

it.each([
  ['android', [600, 300, 600, 300, 600], [[[0, 600, 300, 600, 300, 600]]]],
  ['ios', [600, 300, 600, 300, 600], [[[0, 900, 900]]]],
  ['ios', [20], []]
])("the haptics adapter on %s converts %j to the system's pattern", (os, durationsMs, expectedCalls) => {
  const { Vibration } = loadOnSystem(os)

  require('../../../src/platform/haptics').haptics.vibrate(durationsMs)

  expect(Vibration.vibrate.mock.calls).toEqual(expectedCalls)
})
