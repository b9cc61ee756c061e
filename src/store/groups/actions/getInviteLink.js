import { createInviteLink } from '../../../protocol/invite'
import { toBase64url } from '../../../tools/bytes'
import { selectTracker } from '../../tracker'
import { selectGroup } from '../groupsSlice'

export function getInviteLink(groupId) {
  return (dispatch, getState, { platform, keyring }) => {
    const group = selectGroup(getState(), groupId)
    const tracker = selectTracker(getState())
    const { key, psk } = keyring.getGroupKeys(groupId)
    const { region, preset } = tracker?.region && tracker.region !== 'UNSET' ? tracker : group
    return createInviteLink(platform.config.serverOrigin, {
      groupId,
      name: group.name,
      keyB64: toBase64url(key),
      radioChannelName: group.radioChannelName,
      radioPskB64: toBase64url(psk),
      region,
      preset
    })
  }
}
