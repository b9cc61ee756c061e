import { Region, RoutingError, wrapVariant } from '../protobuf'
import { createTestMesh, GROUP_CHANNEL } from '../specSupport'

const SECOND_CHANNEL = { index: 2, role: 2, settings: { ...GROUP_CHANNEL, name: 'ViaBassa' } }

const setRegion = (client) => client.sendAdmin('setConfig', wrapVariant('lora', { region: Region.EU_868 }))

describe('administration', () => {
  test('a config write replaces the whole section', () => {
    const client = createTestMesh().addClient()
    setRegion(client)
    expect(client.tracker.config.lora).toMatchObject({ hopLimit: 0, txEnabled: false, usePreset: false })
  })

  test('a commit drops the link and keeps the values across the reboot', async () => {
    const { clock, addClient } = createTestMesh()
    const { tracker, sendAdmin } = addClient()
    sendAdmin('beginEditSettings', true)
    sendAdmin('setOwner', { longName: 'Nerina' })
    sendAdmin('commitEditSettings', true)
    expect([tracker.isConnected(), tracker.isAdvertising()]).toEqual([false, false])
    await clock.runUntil(tracker.isAdvertising, 15_000)
    expect(tracker.owner.longName).toBe('Nerina')
  })

  test('a power loss discards an open transaction', () => {
    const { tracker, sendAdmin } = createTestMesh().addClient()
    sendAdmin('beginEditSettings', true)
    sendAdmin('setChannel', SECOND_CHANNEL)
    expect(tracker.channels[2].name).toBe('ViaBassa')
    tracker.powerOff()
    expect(tracker.channels[2]).toBeNull()
  })

  test.each([
    { firmwareVersion: '2.7.26', expectedOutcome: RoutingError.NONE },
    { firmwareVersion: '2.8.4', expectedOutcome: RoutingError.PKI_SEND_FAIL_PUBLIC_KEY }
  ])('on $firmwareVersion a write to the node number from before the region gives $expectedOutcome', (testCase) => {
    const client = createTestMesh().addClient({ firmwareVersion: testCase.firmwareVersion, isConfigured: false })
    const to = client.tracker.nodeNumber
    client.sendAdmin('beginEditSettings', true)
    setRegion(client)
    const packetId = client.sendAdmin('setChannel', SECOND_CHANNEL, { to })
    expect(client.readOutcomes(packetId)).toEqual([testCase.expectedOutcome])
  })

  test('a managed tracker ignores a write', () => {
    const client = createTestMesh().addClient({ isManaged: true })
    expect(client.readOutcomes(client.sendAdmin('setChannel', SECOND_CHANNEL))).toEqual([RoutingError.NO_RESPONSE])
    expect(client.tracker.channels[2]).toBeNull()
  })

  test('a licensed tracker erases a written PSK', () => {
    const client = createTestMesh().addClient({ isLicensed: true })
    client.sendAdmin('setChannel', SECOND_CHANNEL)
    expect(client.tracker.channels[2].psk).toHaveLength(0)
  })

  test('a short name over 4 bytes makes the whole write unparseable', () => {
    const client = createTestMesh().addClient({ name: 'Nerina' })
    client.sendAdmin('setOwner', { longName: 'Èva', shortName: 'ÈÈÈ' })
    expect(client.tracker.owner.longName).toBe('Nerina')
  })
})
