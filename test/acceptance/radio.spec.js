import { selectConnectivity } from '../../src/store/connectivity'
import { sendText } from '../../src/store/outbox'
import { MINUTE_MS } from '../../src/tools/durations'
import { BOTH_ROUTES, createGroupWorld, RADIO_ONLY, readLastReach } from '../support/groups'

describe.each(['2.7.26', '2.8.4'])('firmware %s', (firmwareVersion) => {
  const tracker = { firmwareVersion }

  test('check 4: with no internet a text arrives by radio, and the strip shows Radio', async () => {
    const { clock, phones, groupId } = await createGroupWorld([
      { ...RADIO_ONLY, tracker },
      { ...RADIO_ONLY, tracker }
    ])
    const [anna, bruno] = phones

    await anna.dispatch(sendText(groupId, 'No signal past the saddle'))
    await clock.advance(MINUTE_MS)

    expect(await bruno.readMessages(groupId)).toMatchObject([{ body: 'No signal past the saddle', routes: ['radio'] }])
    expect(bruno.select(selectConnectivity)).toEqual({ internet: false, radio: true })
    expect(await readLastReach(anna, groupId)).toBe('1/1')
  })

  test('check 5: with both routes up there is one bubble with both badges', async () => {
    const { clock, phones, groupId } = await createGroupWorld([
      { ...BOTH_ROUTES, tracker },
      { ...BOTH_ROUTES, tracker }
    ])
    const [anna, bruno] = phones

    await anna.dispatch(sendText(groupId, 'Lunch at the hut?'))
    await clock.advance(MINUTE_MS)

    expect(await bruno.readMessages(groupId)).toMatchObject([{ routes: ['internet', 'radio'] }])
  })
})
