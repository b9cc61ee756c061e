/** Every permission starts as granted. As on a phone, only a `denied` permission shows a prompt. */
export function createFakePermissions() {
  const statuses = { location: 'granted', notifications: 'granted', camera: 'granted', bluetooth: 'granted' }
  const promptAnswers = {}
  let isLocationPrecise = true

  const permissions = {
    check: async (name) => statuses[name],
    async request(name) {
      permissions.requestedNames.push(name)
      if (statuses[name] === 'denied') statuses[name] = promptAnswers[name] ?? 'granted'
      return statuses[name]
    },
    hasPreciseLocation: async () => isLocationPrecise,
    async openSettings() {
      permissions.settingsOpenCount += 1
    },

    requestedNames: [],
    settingsOpenCount: 0,
    getStatus: (name) => statuses[name],
    setStatus(name, status) {
      statuses[name] = status
    },
    setLocationPrecise(value) {
      isLocationPrecise = value
    },
    setPromptAnswer(name, status) {
      promptAnswers[name] = status
    }
  }
  return permissions
}
