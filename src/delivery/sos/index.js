import { startAlertLoader } from './alertLoader'
import { startSosScheduler } from './scheduler'

export function startSosService(context) {
  const stopScheduler = startSosScheduler(context)
  const stopAlertLoader = startAlertLoader(context)

  return {
    stop() {
      stopScheduler()
      stopAlertLoader()
    }
  }
}
