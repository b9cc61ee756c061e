import { selectGroupConnectivity } from '../../store/connectivity'

export function selectHasGroupRoute(state, groupId) {
  const { internet, radio } = selectGroupConnectivity(state, groupId)
  return internet || radio
}
