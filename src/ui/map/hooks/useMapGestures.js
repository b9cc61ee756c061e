import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler'

import { panCamera, zoomCamera } from '../layout/camera'

// A released drag travels on as far as it would in this time.
const FLING_SECONDS = 0.12
const MIN_FLING_VELOCITY = 300

/** Drag, pinch and double tap. They run in JavaScript, because each frame lays out the grid and the labels again. */
export function useMapGestures({ viewport, setCamera, moveCamera, isEnabled }) {
  const pan = usePanGesture({
    disableReanimated: true,
    enabled: isEnabled,
    testID: 'map-pan',
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => setCamera((camera) => panCamera(camera, { x: changeX, y: changeY })),
    onDeactivate: ({ velocityX, velocityY }) => {
      if (Math.hypot(velocityX, velocityY) < MIN_FLING_VELOCITY) return
      moveCamera(panCamera(viewport.camera, { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS }))
    }
  })
  const pinch = usePinchGesture({
    disableReanimated: true,
    enabled: isEnabled,
    testID: 'map-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      setCamera((camera) => zoomCamera({ ...viewport, camera }, Math.log2(scaleChange), { x: focalX, y: focalY }))
  })
  const doubleTap = useTapGesture({
    disableReanimated: true,
    enabled: isEnabled,
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => moveCamera(zoomCamera(viewport, 1, { x, y }))
  })

  return useSimultaneousGestures(pan, pinch, doubleTap)
}
