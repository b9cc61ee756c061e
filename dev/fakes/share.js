export function createFakeShare() {
  const sharedTexts = []

  return {
    async shareText({ title, message }) {
      sharedTexts.push({ title, message })
    },

    sharedTexts
  }
}
