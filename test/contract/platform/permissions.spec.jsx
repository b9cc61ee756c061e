import { createFakePermissions } from '../../../dev/fakes/permissions'
import { loadOnSystem } from './loadOnSystem'

const NAMES = ['location', 'notifications', 'camera', 'bluetooth']
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION'
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION'

/** The adapter on a system that has granted nothing yet. `getAnswer(permission)` answers each prompt. */
function createAdapter(os, getAnswer, version = 36) {
  const statuses = {}
  const check = async (permission) => statuses[permission] ?? 'denied'
  const request = async (permission) => (statuses[permission] = getAnswer(permission))
  const mapPermissions = (getStatus) => async (permissions) =>
    Object.fromEntries(await Promise.all(permissions.map(async (name) => [name, await getStatus(name)])))

  const { Platform } = loadOnSystem(os)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
  jest.doMock('react-native-permissions', () => ({
    PERMISSIONS: require('react-native-permissions/mock').PERMISSIONS,
    check,
    checkMultiple: mapPermissions(check),
    requestMultiple: mapPermissions(request),
    checkNotifications: async () => ({ status: await check('notifications') }),
    requestNotifications: async () => ({ status: await request('notifications') })
  }))
  return { ...require('../../../src/platform/permissions').permissions, statuses }
}

function createFake(answer) {
  const permissions = createFakePermissions()
  for (const name of NAMES) {
    permissions.setStatus(name, 'denied')
    permissions.setPromptAnswer(name, answer)
  }
  return permissions
}

describe.each([
  ['adapter on Android', (answer) => createAdapter('android', () => answer)],
  ['adapter on iOS', (answer) => createAdapter('ios', () => answer)],
  ['fake', createFake]
])('the permissions %s', (_, createPermissions) => {
  it.each(NAMES)('turns %s from denied to granted through a request', async (name) => {
    const permissions = createPermissions('granted')

    const statuses = [await permissions.check(name), await permissions.request(name), await permissions.check(name)]

    expect(statuses).toEqual(['denied', 'granted', 'granted'])
  })

  it.each(NAMES)('reports a final refusal of %s as blocked', async (name) => {
    expect(await createPermissions('blocked').request(name)).toBe('blocked')
  })
})

describe('the permissions adapter on Android', () => {
  it('treats approximate location as granted but not precise', async () => {
    const permissions = createAdapter('android', (permission) => (permission === FINE_LOCATION ? 'denied' : 'granted'))

    expect(await permissions.request('location')).toBe('granted')
    expect(await permissions.hasPreciseLocation()).toBe(false)
  })

  it.each([
    [30, [FINE_LOCATION, COARSE_LOCATION]],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']]
  ])('requests what a Bluetooth scan needs on API level %i', async (version, expectedPermissions) => {
    const permissions = createAdapter('android', () => 'granted', version)

    await permissions.request('bluetooth')

    expect(Object.keys(permissions.statuses)).toEqual(expectedPermissions)
  })
})
