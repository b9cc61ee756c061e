import { validatePhoneNumber } from '../../tools/phoneNumber'
import { validateDisplayName } from '../../protocol/names'

/**
 * Validates the contact form against the saved `contacts`. `id` is undefined for a new contact.
 * Returns `{ name, phone }`, each a `{ value, error }`; the phone's error can also be 'duplicate'.
 */
export function validateContact({ id, name, phone }, { contacts, countryCode }) {
  const phoneResult = validatePhoneNumber(phone, countryCode)
  const isDuplicate = contacts.some((other) => other.id !== id && other.phone === phoneResult.value)
  return {
    name: validateDisplayName(name),
    phone: isDuplicate ? { ...phoneResult, error: 'duplicate' } : phoneResult
  }
}
