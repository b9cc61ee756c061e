import { useState } from 'react'

/**
 * The state of a one-field form. `validate(text)` returns `{ value, error }`. The error 'tooLong' shows while
 * typing, and any other after the first submit. `submit` calls `onValid(value)` or `onInvalid()`.
 */
export function useValidatedText(validate, initialText = '') {
  const [text, setText] = useState(initialText)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const { value, error } = validate(text)

  function submit(onValid, onInvalid) {
    setWasSubmitted(true)
    if (error) onInvalid?.()
    else onValid(value)
  }

  return { text, setText, value, error: wasSubmitted || error === 'tooLong' ? error : null, submit }
}
