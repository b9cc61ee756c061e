import { useState } from 'react'

/** Returns `[size, onLayout]`. `size` is `initialSize` until the view has been laid out with an area. */
export function useLayoutSize(initialSize = null) {
  const [size, setSize] = useState(initialSize)

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout
    const isChanged = width !== size?.width || height !== size?.height
    if (isChanged && width > 0 && height > 0) setSize({ width, height })
  }

  return [size, handleLayout]
}
