import { contactsReducer } from './contactsSlice'

export * from './contactsSlice'
export * from './validateContact'
export * from './actions/editContacts'
export * from './actions/textContacts'

export default contactsReducer
