import { useState } from 'react'

import { ContactForm } from './components/ContactForm'
import { ContactList } from './components/ContactList'

const NEW_CONTACT = { name: '', phone: '' }

export function ContactsScreen() {
  const [editedContact, setEditedContact] = useState(null)

  if (editedContact) return <ContactForm contact={editedContact} onClose={() => setEditedContact(null)} />
  return <ContactList onAdd={() => setEditedContact(NEW_CONTACT)} onEdit={setEditedContact} />
}
