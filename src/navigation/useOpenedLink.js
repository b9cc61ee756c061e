import { useCallback, useEffect, useState } from 'react'

import { usePlatform } from '../ui'

/** Returns `[link, clearLink]` for the link that launched the app or arrived while it runs. */
export function useOpenedLink() {
  const { links } = usePlatform()
  const [link, setLink] = useState(null)

  useEffect(() => {
    links.getInitialUrl().then((url) => url && setLink(url))
    return links.onUrl(setLink)
  }, [links])

  return [link, useCallback(() => setLink(null), [])]
}
