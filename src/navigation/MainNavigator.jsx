import { useEffect, useState } from 'react'

import { useNavigationContainerRef } from '@react-navigation/native'
import { useDispatch, useSelector } from 'react-redux'

import { navigationHandled, selectNavigationRequest } from '../store/app'
import { ScreenBannerContext } from '../ui'
import { SosBanner } from '../ui/sos'
import { openRoute } from './openRoute'
import { ROUTES } from './routes'
import { Stack, StackContainer } from './StackContainer'
import { WriteFailureBanner } from './WriteFailureBanner'

const BANNERS = (
  <>
    <SosBanner />
    <WriteFailureBanner />
  </>
)

/** The screens after onboarding. It also opens what a notification or an invite link asks for. */
export function MainNavigator({ openedLink, onLinkHandled }) {
  const dispatch = useDispatch()
  const navigation = useNavigationContainerRef()
  const request = useSelector(selectNavigationRequest)
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    if (!isReady || !request) return
    openRoute(navigation, request.screen, request.params)
    dispatch(navigationHandled())
  }, [dispatch, isReady, navigation, request])

  useEffect(() => {
    if (!isReady || !openedLink) return
    openRoute(navigation, 'Join', { link: openedLink })
    onLinkHandled()
  }, [isReady, navigation, onLinkHandled, openedLink])

  return (
    <ScreenBannerContext value={BANNERS}>
      <StackContainer ref={navigation} onReady={() => setIsReady(true)}>
        {Object.entries(ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </StackContainer>
    </ScreenBannerContext>
  )
}
