import { StackActions } from '@react-navigation/native'
import { shallowEqual } from 'react-redux'

/** Returns to the route with this `name` and `params` when the stack holds one, and pushes it otherwise. */
export function openRoute(navigation, name, params) {
  const { routes } = navigation.getRootState()
  const index = routes.findIndex((route) => route.name === name && shallowEqual(route.params ?? {}, params ?? {}))
  const laterRouteCount = routes.length - 1 - index

  if (index === -1) navigation.dispatch(StackActions.push(name, params))
  else if (laterRouteCount > 0) navigation.dispatch(StackActions.pop(laterRouteCount))
}
