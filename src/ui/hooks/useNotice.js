import { createContext, useContext } from 'react'

export const NoticeContext = createContext(null)

/** Returns `showNotice(text)`, which shows a snackbar. */
export function useNotice() {
  return useContext(NoticeContext)
}
