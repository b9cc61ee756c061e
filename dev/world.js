import { parseInvite } from '../src/protocol/invite'
import { selectConnectivity, selectHasGroupRadio, selectHasInternet } from '../src/store/connectivity'
import { createGroup, getInviteLink, joinGroup } from '../src/store/groups'
import { selectMembers } from '../src/store/members'
import { completeOnboarding, setLanguage } from '../src/store/profile'
import { pairTracker, setUpTracker } from '../src/store/tracker'
import { HOUR_MS } from '../src/tools/durations'
import { createVirtualClock } from './fakes/clock'
import { createFakeServer } from './fakeServer'
import { createFakeMesh } from './mesh'
import { createPhone } from './phone'

/**
 * Phones, a server and a radio mesh on one clock, for tests, benchmarks and screenshots. By default the clock
 * is virtual and the server is the fake; pass a real `clock` and a `transport` to use the real server.
 */
export function createWorld({ seed = 1, clock = createVirtualClock(), transport } = {}) {
  const server = transport ? null : createFakeServer({ clock })
  const mesh = createFakeMesh({ clock, seed })
  const phones = []

  const waitUntil = (condition) => clock.runUntil(condition, transport ? undefined : HOUR_MS)
  const isOnline = (phone) => phone.platform.network.getMode() === 'online'

  /** Pairs a new factory-fresh tracker and answers the three questions. `options` are those of `mesh.addTracker`. */
  async function addTracker(phone, { style = 'walking', ...options } = {}) {
    phone.tracker = mesh.addTracker(options)
    await waitUntil(phone.dispatch(pairTracker(phone.tracker.bleId)))
    await waitUntil(phone.dispatch(setUpTracker({ region: 'EU_868', style, name: phone.name })))
    await waitUntil(() => phone.select(selectConnectivity).radio)
  }

  /** A started phone, onboarded when it has a `name`. `tracker` is true or the options of `addTracker`. */
  async function addPhone({ name, language, tracker, ...options } = {}) {
    const phoneSeed = `${seed}:${phones.length}`
    const phone = Object.assign(
      createPhone({ clock, mesh, transport: transport ?? server, seed: phoneSeed, ...options }),
      { name }
    )
    phones.push(phone)
    await phone.restart()
    if (language) await phone.dispatch(setLanguage(language))
    if (name) await phone.dispatch(completeOnboarding({ displayName: name }))
    if (name && isOnline(phone)) await waitUntil(() => phone.select(selectHasInternet))
    if (tracker) await addTracker(phone, tracker === true ? {} : tracker)
    return phone
  }

  /** Makes `phone` join by `inviter`'s link, and waits until its tracker, if it has one, carries the group. */
  async function invite(groupId, inviter, phone) {
    await phone.dispatch(joinGroup(parseInvite(inviter.dispatch(getInviteLink(groupId))).invite))
    if (phone.tracker) await waitUntil(() => phone.select(selectHasGroupRadio, groupId))
  }

  /** The first phone creates the group and the others join. Waits until those that are online know each other. */
  async function createGroupOf(name, members) {
    const groupId = await members[0].dispatch(createGroup(name))
    for (const phone of members) await invite(groupId, members[0], phone)
    const onlineMembers = members.filter(isOnline)
    const knowsOthers = (phone) =>
      phone.select(selectMembers, groupId).filter(({ displayName }) => displayName).length >= onlineMembers.length - 1
    await waitUntil(() => onlineMembers.every(knowsOthers))
    return groupId
  }

  return {
    clock,
    server,
    mesh,
    phones,
    addPhone,
    addTracker,
    invite,
    createGroup: createGroupOf,
    stop: () => phones.forEach((phone) => phone.kill())
  }
}
