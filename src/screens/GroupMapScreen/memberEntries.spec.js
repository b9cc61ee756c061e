import { MINUTE_MS } from '../../tools/durations'

import { listMemberEntries } from './memberEntries'

const NOW = 100 * MINUTE_MS
const OWN_POSITION = { lat: 46.5, lon: 12.04 }

const createMember = (memberId, lat, ageMinutes) => ({
  memberId,
  lastPosition: lat ? { lat, lon: 12.04, at: NOW - ageMinutes * MINUTE_MS, route: 'radio' } : null
})
const MEMBERS = [createMember('silent'), createMember('far', 46.52, 1), createMember('near', 46.49, 31)]

const listEntries = (overrides) =>
  listMemberEntries({ members: MEMBERS, sosMemberIds: [], ownPosition: OWN_POSITION, now: NOW, ...overrides })
const listIds = (overrides) => listEntries(overrides).map((entry) => entry.id)

describe('listMemberEntries', () => {
  it('orders by distance, with members that have no position last', () => {
    expect(listIds()).toEqual(['near', 'far', 'silent'])
  })

  it('orders by recency when the own position is unknown', () => {
    expect(listIds({ ownPosition: null })).toEqual(['far', 'near', 'silent'])
  })

  it('puts a member with an SOS first, even with no position', () => {
    expect(listIds({ sosMemberIds: ['silent'] })).toEqual(['silent', 'near', 'far'])
  })

  it('gives the distance and bearing from the user', () => {
    expect(listEntries()[0].offset).toEqual({ distanceMeters: expect.closeTo(1112, 0), bearingDegrees: 180 })
  })

  it('marks a position as old after 30 minutes', () => {
    expect(listEntries().map((entry) => entry.isOld)).toEqual([true, false, false])
  })

  it('shows the focused position and reports that a newer one exists', () => {
    const position = { lat: 46.501, lon: 12.04, at: NOW - 10 * MINUTE_MS }

    const [entry] = listEntries({ focus: { memberId: 'far', position } })

    expect(entry).toMatchObject({ id: 'far', position, hasNewerPosition: true })
  })
})
