import { screen } from '@testing-library/react-native'

import { addMappedGroup, createPosition, getSampleMemberId, SAMPLE_MEMBERS } from '../../../dev/sampleMaps'
import { layOutMap, withinMap } from '../../../test/support/maps'
import { createScreenWorld } from '../../../test/support/screens'
import { leaveGroup, selectGroup } from '../../store/groups'
import { getFreshPosition } from '../../store/location'
import { selectSharingSession } from '../../store/positionSharing'
import { startSos } from '../../store/sos'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../tools/durations'

let world, phone, groupId

async function showMap({ members, focus, prepare = () => {} } = {}) {
  groupId = await addMappedGroup(phone, members)
  await prepare()
  await world.show(phone, 'GroupMap', { groupId, focus: focus?.() })
  await layOutMap(world)
}

const denyLocation = () => phone.platform.permissions.setStatus('location', 'denied')
const listRowLabels = () => screen.getAllByRole('button', { name: /, .*, / }).map((row) => row.props.accessibilityLabel)

beforeEach(async () => {
  world = createScreenWorld()
  phone = await world.addPhone({ name: 'Giulia' })
})

describe('the member list', () => {
  it('gives distance, direction and age, nearest first', async () => {
    await showMap()

    expect(listRowLabels().filter((label) => /\d k?m /.test(label))).toEqual([
      'Pierre, 510 m west, 48 min ago · Old position',
      'Lena, 610 m north-east, 2 min ago',
      'Inés, 650 m north-east, 3 min ago',
      'Marco, 1.2 km north, 12 min ago',
      'Hans, 1.3 km north-east, 5 min ago'
    ])
  })

  it('keeps the ages current', async () => {
    await showMap()

    await world.advance(MINUTE_MS)

    expect(screen.getByRole('button', { name: 'Marco, 1.2 km north, 13 min ago' })).toBeOnTheScreen()
  })

  it('lists a member who has no position', async () => {
    await showMap({ members: [{ name: 'Hans' }] })

    expect(screen.getByRole('button', { name: 'Hans, No position yet' })).toBeOnTheScreen()
  })

  it('puts a member with an SOS first', async () => {
    await showMap({
      async prepare() {
        const sender = await world.addPhone({ name: 'Nuria' })
        await world.invite(groupId, phone, sender)
        await sender.dispatch(startSos(groupId))
        await world.clock.advance(SECOND_MS)
      }
    })

    expect(listRowLabels().find((label) => /\d k?m /.test(label) && !label.startsWith('SOS'))).toMatch(/^Nuria, SOS/)
  })

  it('offers the invite when the group has no other member', async () => {
    await showMap({ members: [] })

    await world.press('Invite people')

    expect(screen.getByRole('button', { name: 'Share link' })).toBeOnTheScreen()
  })
})

describe('a selected member', () => {
  it('can be handed to a navigation app', async () => {
    await showMap()
    await world.press(/^Marco, 1.2 km/)

    await world.press('Navigate')

    expect(phone.platform.links.openedUrls).toEqual([expect.stringMatching(/^geo:46\.509884,12\.035735.*Marco/)])
  })

  it('shows the position of the message that opened the map', async () => {
    const position = createPosition(world.clock, { meters: 900, bearing: 180, ageMinutes: 25 })

    await showMap({ focus: () => ({ memberId: getSampleMemberId(1), position }) })

    expect(screen.getByText('900 m south')).toBeOnTheScreen()
  })

  it("moves from a message's position to the latest on request", async () => {
    const position = createPosition(world.clock, { meters: 900, bearing: 180, ageMinutes: 25 })
    await showMap({ focus: () => ({ memberId: getSampleMemberId(1), position }) })

    await world.press('Show latest')

    expect(screen.getByText('610 m north-east')).toBeOnTheScreen()
  })

  it('can be the user, from an own message', async () => {
    const position = createPosition(world.clock, { meters: 900, bearing: 180, ageMinutes: 25 })

    await showMap({ focus: () => ({ memberId: phone.select(selectGroup, groupId).memberId, position }) })

    expect(withinMap().getByRole('button', { name: 'Giulia, 25 min ago' })).toBeOnTheScreen()
  })
})

describe("the user's own position", () => {
  const queryOwnLabel = () => withinMap().queryByText('You', { includeHiddenElements: true })

  it('is missing without the permission, while the others are shown', async () => {
    await showMap({ members: [SAMPLE_MEMBERS[3]], prepare: denyLocation })

    expect(queryOwnLabel()).toBeNull()
    expect(withinMap().getByRole('button', { name: 'Marco, 12 min ago' })).toBeOnTheScreen()
  })

  it('appears once the user allows it', async () => {
    await showMap({ prepare: denyLocation })

    await world.press('Allow location')

    expect(queryOwnLabel()).not.toBeNull()
  })

  it('is stated to be old when there is no new fix', async () => {
    await showMap({
      async prepare() {
        await phone.dispatch(getFreshPosition())
        phone.platform.location.setPosition(null)
        await world.clock.advance(2 * HOUR_MS)
      }
    })

    expect(screen.getByText('Distances are from where you were 2 h ago')).toBeOnTheScreen()
  })

  it('is no longer watched after the screen closes', async () => {
    await showMap()

    await world.press('Back')

    expect(phone.platform.location.getWatchModes()).toEqual([])
  })
})

describe('position sharing', () => {
  async function startSharing() {
    await world.press('Share my position')
    await world.press('4 h', 'radio')
    await world.press('Start sharing')
  }

  it('runs for the chosen time', async () => {
    await showMap()

    await startSharing()

    expect(phone.select(selectSharingSession, groupId).endsAt).toBe(world.clock.now() + 4 * HOUR_MS)
  })

  it('stops on request', async () => {
    await showMap()
    await startSharing()

    await world.press('Stop sharing my position')

    expect(phone.select(selectSharingSession, groupId)).toBeNull()
  })

  it('says that it is paused without internet', async () => {
    await showMap()
    await startSharing()

    await world.run(() => phone.setInternet(false))

    expect(screen.getByText('Paused until internet is back')).toBeOnTheScreen()
  })

  it('does not start when the permission is refused, and says why', async () => {
    await showMap({ prepare: denyLocation })
    phone.platform.permissions.setPromptAnswer('location', 'blocked')

    await startSharing()

    expect(phone.select(selectSharingSession, groupId)).toBeNull()
    expect(screen.getByText(/cannot share your position without location access/)).toBeOnTheScreen()
  })
})

it('closes when the group is left', async () => {
  await showMap()

  await world.run(() => phone.dispatch(leaveGroup(groupId)))

  expect(screen.queryByTestId('trail-map')).toBeNull()
})
