import { createRandomUuid } from '../../../protocol/identifiers'
import { contactsChanged, MAX_CONTACT_COUNT, selectContacts } from '../contactsSlice'
import { validateContact } from '../validateContact'

// The list is restored when the write fails, so that it never shows a contact that a restart loses.
function storeContacts(contacts) {
  return async (dispatch, getState, { flush }) => {
    const previousContacts = selectContacts(getState())
    dispatch(contactsChanged(contacts))
    try {
      await flush()
    } catch (error) {
      dispatch(contactsChanged(previousContacts))
      throw error
    }
  }
}

/** Adds a contact, or replaces the one with `id`. `phone` is stored as E.164. */
export function saveContact({ id, name, phone }) {
  return async (dispatch, getState, { platform }) => {
    const contacts = selectContacts(getState())
    const countryCode = platform.locale.getCountryCode()
    const result = validateContact({ id, name, phone }, { contacts, countryCode })
    if (result.name.error || result.phone.error) {
      throw new Error(`Invalid contact: name=${result.name.error}, phone=${result.phone.error}`)
    }
    if (!id && contacts.length >= MAX_CONTACT_COUNT) {
      throw new Error(`Contact count is at MAX_CONTACT_COUNT (${MAX_CONTACT_COUNT})`)
    }

    const contact = {
      id: id ?? createRandomUuid(platform.crypto),
      name: result.name.value,
      phone: result.phone.value
    }
    const updatedContacts = id ? contacts.map((other) => (other.id === id ? contact : other)) : [...contacts, contact]
    await dispatch(storeContacts(updatedContacts))
  }
}

export function removeContact(id) {
  return (dispatch, getState) =>
    dispatch(storeContacts(selectContacts(getState()).filter((contact) => contact.id !== id)))
}
