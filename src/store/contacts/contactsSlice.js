import { createSlice } from '@reduxjs/toolkit'

export const MAX_CONTACT_COUNT = 5
export const PERSISTED_KEYS = ['items']

const contactsSlice = createSlice({
  name: 'contacts',
  initialState: { items: [] },
  reducers: {
    contactsChanged(state, { payload: contacts }) {
      state.items = contacts
    }
  }
})

export const contactsReducer = contactsSlice.reducer
export const { contactsChanged } = contactsSlice.actions

export const selectContacts = (state) => state.contacts.items
