import { shallowEqual, useSelector } from 'react-redux'

import { findNetworkMismatch } from '../../protocol/meshtastic/network'
import { selectGroup } from '../../store/groups'
import { selectMembers } from '../../store/members'
import { selectTracker } from '../../store/tracker'

export const useNetworkMismatch = (groupId) =>
  useSelector(
    (state) => findNetworkMismatch(selectTracker(state), selectGroup(state, groupId), selectMembers(state, groupId)),
    shallowEqual
  )
