export function createFakeHaptics() {
  const vibrations = []

  return {
    vibrate(durationsMs) {
      vibrations.push(durationsMs)
    },

    vibrations
  }
}
