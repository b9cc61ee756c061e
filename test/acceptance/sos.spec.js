import { cancelSos, selectIncomingSosAlerts } from '../../src/store/sos'
import { HOUR_MS, MINUTE_MS } from '../../src/tools/durations'
import { createSosGroup, getArrivalGaps } from '../support/sos'

it('check 9: an SOS arrives every 60 seconds', async () => {
  const { anna, bruno, clock, raiseSos, readKind } = await createSosGroup()

  await raiseSos(anna)
  await clock.advance(3 * MINUTE_MS)

  expect(getArrivalGaps(await readKind(bruno, 'sos'))).toEqual([60, 60, 60])
  expect(bruno.select(selectIncomingSosAlerts)).toHaveLength(1)
})

it('check 9: a cancel arrives, and no repeat follows it', async () => {
  const { anna, bruno, clock, groupId, raiseSos } = await createSosGroup()
  await raiseSos(anna)
  await clock.advance(MINUTE_MS)

  await anna.dispatch(cancelSos())
  await clock.advance(HOUR_MS)

  expect((await bruno.readMessages(groupId)).map(({ kind }) => kind)).toEqual(['sos', 'sos', 'sos_cancel'])
  expect(bruno.select(selectIncomingSosAlerts)).toEqual([])
})
