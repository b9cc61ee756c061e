export function createFakeClipboard() {
  let text = ''

  return {
    getText: async () => text,
    setText(value) {
      text = value
    }
  }
}
