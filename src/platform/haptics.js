import { Platform, Vibration } from 'react-native'

// iOS has one fixed vibration of about 400 ms, far too strong for a brief acknowledgement.
const IOS_MIN_PULSE_MS = 50

/** iOS takes the delay from the start of each pulse to the start of the next. */
function toIosDelays(durationsMs) {
  const delays = []
  for (let index = 0; index + 2 < durationsMs.length; index += 2)
    delays.push(durationsMs[index] + durationsMs[index + 1])
  return delays
}

export const haptics = {
  /** `durationsMs` alternates between on and off. React Native's patterns start with a pause. */
  vibrate(durationsMs) {
    if (Platform.OS === 'android') Vibration.vibrate([0, ...durationsMs])
    else if (durationsMs[0] >= IOS_MIN_PULSE_MS) Vibration.vibrate([0, ...toIosDelays(durationsMs)])
  }
}
