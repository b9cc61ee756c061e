import { useEffect, useMemo, useRef, useState } from 'react'

import { useStore } from 'react-redux'

import { draftSaved, selectDraft } from '../../../store/drafts'
import { selectGroup } from '../../../store/groups'
import { createTimer } from '../../../tools/timer'
import { usePlatform } from '../../../ui'

const SAVE_DELAY_MS = 1000

/**
 * The composer's text. It is local state, so that a keystroke neither dispatches nor writes to storage,
 * and it is saved after a pause, in the background and on unmount.
 */
export function useDraft(groupId) {
  const store = useStore()
  const { appState, clock } = usePlatform()
  const [text, setText] = useState(() => selectDraft(store.getState(), groupId))
  const textRef = useRef(text)

  const draft = useMemo(() => {
    const saveTimer = createTimer(clock, save)

    function save() {
      saveTimer.stop()
      const state = store.getState()
      // Leaving a group deletes its draft, and only then unmounts the composer.
      if (!selectGroup(state, groupId) || selectDraft(state, groupId) === textRef.current) return
      store.dispatch(draftSaved({ groupId, text: textRef.current }))
    }

    function update(nextText) {
      textRef.current = nextText
      setText(nextText)
      saveTimer.start(SAVE_DELAY_MS)
    }

    return { get: () => textRef.current, update, save }
  }, [clock, groupId, store])

  useEffect(() => appState.onChange(draft.save), [appState, draft])
  useEffect(() => draft.save, [draft])

  return [text, draft]
}
