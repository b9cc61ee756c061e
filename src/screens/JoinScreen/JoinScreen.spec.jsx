import { screen } from '@testing-library/react-native'

import { createFakeCamera } from '../../../dev/fakes/camera'
import { createScreenWorld } from '../../../test/support/screens'
import { createGroup, getInviteLink, selectGroups } from '../../store/groups'

let world
let camera
let giulia
let marco
let groupId
let link

beforeEach(async () => {
  world = createScreenWorld()
  camera = createFakeCamera()
  giulia = await world.addPhone({ name: 'Giulia', hasInternet: false, adapters: { QrScanner: camera.QrScanner } })
  marco = await world.addPhone({ name: 'Marco' })
  groupId = await marco.dispatch(createGroup('Alta Via 1'))
  link = marco.dispatch(getInviteLink(groupId))
})

async function scanCode(text) {
  await world.show(giulia, 'Join')
  await world.run(() => camera.show(text))
}

const expectChatToBeOpen = () => expect(screen.getByRole('button', { name: 'Open SOS' })).toBeOnTheScreen()

test('a scanned invite joins after confirmation, with no connection', async () => {
  await scanCode(link)
  expect(giulia.select(selectGroups)).toEqual([])

  await world.press('Join group')

  expectChatToBeOpen()
  expect(giulia.select(selectGroups)).toMatchObject([{ id: groupId }])
})

test('the camera pauses during the confirmation and resumes after "Not now"', async () => {
  await scanCode(link)
  expect(camera.show(link)).toBe(false)

  await world.press('Not now')
  await world.run(() => camera.show(link))

  expect(screen.getByText('Join Alta Via 1?')).toBeOnTheScreen()
})

test('another kind of code is "Invite not valid"', async () => {
  await scanCode('WIFI:S:Rifugio Averau;;')

  expect(screen.getByText('Invite not valid')).toBeOnTheScreen()
})

test('case 4: a link inside a sentence on the clipboard asks for confirmation', async () => {
  giulia.platform.clipboard.setText(`Ciao! Join us: ${link}.\nSee you`)
  await world.show(giulia, 'Join')

  await world.press('Paste a link')

  expect(screen.getByText('Join Alta Via 1?')).toBeOnTheScreen()
})

test('case 5: the invite of a joined group opens its chat', async () => {
  await world.invite(groupId, marco, giulia)

  await scanCode(link)

  expectChatToBeOpen()
})

test('a truncated link gets a message that names the cause', async () => {
  await world.show(giulia, 'Join')
  await world.press('Paste a link')

  await world.type('Invite link', link.slice(0, -20))
  await world.press('Continue')

  expect(screen.getByText(/^Invite not valid. Part of it is missing/)).toBeOnTheScreen()
})

test('with the camera denied, a link can still be entered', async () => {
  giulia.platform.permissions.setStatus('camera', 'denied')
  giulia.platform.permissions.setPromptAnswer('camera', 'blocked')
  await world.show(giulia, 'Join')
  expect(screen.getByText('The camera is off')).toBeOnTheScreen()

  await world.press('Paste a link')
  await world.type('Invite link', link)
  await world.press('Continue')

  expect(screen.getByText('Join Alta Via 1?')).toBeOnTheScreen()
})

test('a camera error leaves the link as the way to join', async () => {
  await world.show(giulia, 'Join')

  await world.run(camera.fail)

  expect(screen.getByText('The camera is not available')).toBeOnTheScreen()
})

test('an opened link does not ask for the camera', async () => {
  giulia.platform.permissions.setStatus('camera', 'denied')

  await world.show(giulia, 'Join', { link })

  expect(giulia.platform.permissions.requestedNames).toEqual([])
})
