/** Before 2.7.1 a tracker broadcasts positions on its primary channel only. An unknown version counts as current. */
export function supportsGroupPositions(firmwareVersion) {
  const [major, minor, patch] = (firmwareVersion ?? '').split('.').map((part) => parseInt(part, 10))
  return !(major < 2 || (major === 2 && (minor < 7 || (minor === 7 && patch < 1))))
}
