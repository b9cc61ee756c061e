import { useEffect, useRef, useState } from 'react'
import { Animated, Easing } from 'react-native'

import { useReducedMotion } from 'react-native-reanimated'

import { interpolateCamera } from '../layout/camera'

const MOVE_DURATION_MS = 250

/**
 * The camera follows `automaticCamera` until the user moves it, and again whenever another marker is selected.
 * `setCamera` takes a function of the current camera and applies at once; `moveCamera` eases to a target.
 */
export function useMapCamera({ automaticCamera, selectedId, isAnimated }) {
  const [manualView, setManualView] = useState(null)
  const animationRef = useRef(null)
  const isMotionReduced = useReducedMotion()

  const getCamera = (view) => (view && (!selectedId || view.selectedId === selectedId) ? view.camera : automaticCamera)
  const camera = getCamera(manualView)

  useEffect(() => () => animationRef.current?.stop(), [selectedId])

  function setCamera(getNextCamera) {
    animationRef.current?.stop()
    setManualView((view) => ({ camera: getNextCamera(getCamera(view)), selectedId }))
  }

  function moveCamera(targetCamera) {
    if (isMotionReduced || !isAnimated) {
      setCamera(() => targetCamera)
      return
    }
    const progress = new Animated.Value(0)
    progress.addListener(({ value }) =>
      setManualView({ camera: interpolateCamera(camera, targetCamera, value), selectedId })
    )
    animationRef.current?.stop()
    animationRef.current = Animated.timing(progress, {
      toValue: 1,
      duration: MOVE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false
    })
    animationRef.current.start()
  }

  /** Keeps the camera still through the selection of `nextSelectedId`. */
  const holdCamera = (nextSelectedId) => setManualView({ camera, selectedId: nextSelectedId })

  return { camera, setCamera, moveCamera, holdCamera }
}
