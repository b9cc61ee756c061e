import { Config } from '@meshtastic/protobufs'

import { createGroup } from '../../src/store/groups'
import { selectNodes } from '../../src/store/nodes'
import { selectIsRadioReady, selectTracker } from '../../src/store/tracker'
import { HOUR_MS } from '../../src/tools/durations'
import { createKeptPhone, createSetUpPhone, FIRMWARE_VERSIONS } from '../tracker/support'

describe.each(FIRMWARE_VERSIONS)('firmware %s', (firmwareVersion) => {
  test('check 10: after the three questions a new tracker has the region, the group channel and the name', async () => {
    const { phone, tracker, channel, waitUntilConnected } = await createSetUpPhone(() => ({ firmwareVersion }))

    // Only saved settings survive a reboot.
    tracker.reboot()
    await phone.restart()
    await waitUntilConnected()

    expect(tracker.config.lora.region).toBe(Config.Config_LoRaConfig_RegionCode.EU_868)
    expect(tracker.channels[1]).toMatchObject(channel)
    expect(tracker.owner.longName).toBe('Giulia')
    expect(phone.select(selectTracker)).toMatchObject({ nodeNumber: tracker.nodeNumber, configuredByApp: true })
    expect(phone.select(selectIsRadioReady)).toBe(true)
  })

  test('check 11: keeping the current setup writes nothing, and the nodes appear', async () => {
    const { world, clock, phone, tracker, run } = await createKeptPhone(() => ({ firmwareVersion, hasGps: false }))

    world.mesh.addStranger({ name: 'Rifugio Averau' }).announceName()
    await run(createGroup('Alta Via 1'))
    await phone.restart()
    await clock.advance(HOUR_MS)

    expect(new Set(tracker.writes.map(({ type }) => type))).toEqual(new Set(['wantConfigId']))
    expect(phone.select(selectNodes)).toMatchObject([{ longName: 'Rifugio Averau' }])
  })
})
