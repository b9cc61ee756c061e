import { watchSelector } from '../watchSelector'
import { selectShouldListen } from './selectShouldListen'

/**
 * iOS suspends an app, and closes its socket, unless it receives location updates. Listening keeps a
 * coarse watch running and discards its fixes. Returns the functions that stop it.
 */
export function startIosListening(context) {
  let stopWatch = null

  function update(shouldListen) {
    stopWatch?.()
    stopWatch = shouldListen ? context.platform.location.watch({ mode: 'listening' }, () => {}) : null
  }

  return [watchSelector(context, (state) => selectShouldListen(state, 'ios'), update), () => update(false)]
}
