import { useEffect } from 'react'

/** The component that the native side mounts. SceneDelegate.swift passes the link that opened the app as `launchUrl`. */
export function createRootComponent(App, runtime) {
  return function Root({ launchUrl }) {
    useEffect(() => {
      if (launchUrl) runtime.platform.links.receiveUrl(launchUrl)
    }, [launchUrl])

    return <App runtime={runtime} />
  }
}
