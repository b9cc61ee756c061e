import { shareLocation } from '../../src/store/location'
import { SECOND_MS } from '../../src/tools/durations'
import { openNavigation } from '../../src/tools/externalLinks'
import { createSosGroup } from '../support/sos'

it.each([
  ['android', 'geo:46.503900,12.046170?q=46.503900,12.046170(Anna)'],
  ['ios', 'geo-navigation:///directions?destination=46.503900,12.046170']
])('check 8: a shared location arrives, and Navigate hands it to the system on %s', async (os, expectedUrl) => {
  const { anna, bruno, clock, groupId, readKind } = await createSosGroup({ anna: {}, bruno: { os } })
  anna.platform.location.setPosition({ lat: 46.5039, lon: 12.04617 })

  await anna.dispatch(shareLocation(groupId))
  await clock.advance(SECOND_MS)
  const messages = await readKind(bruno, 'location')
  await openNavigation(bruno.platform, messages[0].position, 'Anna')

  expect(messages).toMatchObject([{ isLocationUnavailable: false }])
  expect(bruno.platform.links.openedUrls).toEqual([expectedUrl])
})
