import { fireEvent, screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { saveContact, selectContacts } from '../../store/contacts'

const MAMMA = { name: 'Mamma', phone: '+393331234567' }

async function showContacts(contacts = []) {
  const world = createScreenWorld()
  const phone = await world.addPhone({ name: 'Anna' })
  for (const contact of contacts) await phone.dispatch(saveContact(contact))
  await world.show(phone, 'Contacts')
  return { world, phone }
}

async function fillNewContact(world, name, phoneNumber) {
  await world.press('Add a contact')
  await world.type('Name', name)
  await world.type('Mobile number', phoneNumber)
}

it('case 19: shows the international number before saving it', async () => {
  const { world, phone } = await showContacts()

  await fillNewContact(world, 'Mamma', '333 123 4567')
  expect(screen.getByText('+39 333 123 4567')).toBeOnTheScreen()

  await world.press('Save contact')
  expect(phone.select(selectContacts)).toMatchObject([MAMMA])
  expect(screen.getByRole('button', { name: /Mamma/ })).toBeOnTheScreen()
})

it.each([
  ['  ', '347 765 4321', 'Enter a name.'],
  ['Davide', '347', 'This number has too few digits.'],
  ['Mum', '0039 333 1234567', 'This number is already in your list.']
])('names the problem with "%s", "%s"', async (name, phoneNumber, expectedError) => {
  const { world, phone } = await showContacts([MAMMA])
  await fillNewContact(world, name, phoneNumber)

  await world.press('Save contact')

  expect(screen.getByText(expectedError)).toBeOnTheScreen()
  expect(phone.select(selectContacts)).toHaveLength(1)
})

it('keeps the typed text when it cannot be saved', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {})
  const { world, phone } = await showContacts()
  await fillNewContact(world, 'Mamma', '333 123 4567')
  phone.platform.disk.isFull = true

  await world.press('Save contact')

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('333 123 4567')
  expect(phone.select(selectContacts)).toEqual([])
  warnSpy.mockRestore()
})

it('asks before discarding typed text', async () => {
  const { world } = await showContacts()
  await fillNewContact(world, 'Mamma', '')

  await world.press('Back')
  await world.press('Keep editing')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mamma')
})

it('removes a contact after a confirmation', async () => {
  const { world } = await showContacts([MAMMA])
  await world.press(/Mamma/)
  await world.press('Remove contact')

  await world.run(() => void fireEvent.press(screen.getAllByRole('button', { name: 'Remove contact' }).at(-1)))

  expect(screen.getByText('Who should know?')).toBeOnTheScreen()
})

it('offers no sixth contact', async () => {
  await showContacts([1, 2, 3, 4, 5].map((digit) => ({ name: `Friend ${digit}`, phone: `333 765 432${digit}` })))

  expect(screen.queryByRole('button', { name: 'Add a contact' })).toBeNull()
  expect(screen.getByText('The list is full. Remove a contact to add another.')).toBeOnTheScreen()
})
