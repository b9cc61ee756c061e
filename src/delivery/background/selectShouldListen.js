import { selectGroups } from '../../store/groups'
import { selectIsListeningEnabled } from '../../store/readiness'

export const selectShouldListen = (state, os) => selectIsListeningEnabled(state, os) && selectGroups(state).length > 0
