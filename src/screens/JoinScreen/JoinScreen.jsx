import { useEffect, useEffectEvent, useState } from 'react'

import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useStore } from 'react-redux'

import { parseInvite } from '../../protocol/invite'
import { joinGroup, selectGroup } from '../../store/groups'
import { AppHeader, Illustration, Screen, usePlatform, useSingleFlight } from '../../ui'
import { ConfirmJoinSheet } from './components/ConfirmJoinSheet'
import { InvalidInviteSheet } from './components/InvalidInviteSheet'
import { InviteScanner } from './components/InviteScanner'
import { PasteLinkSheet } from './components/PasteLinkSheet'

/** With a `link` parameter the screen asks about that invite and leaves the camera off. */
export function JoinScreen({ navigation, route }) {
  const openedLink = route.params?.link
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const store = useStore()
  const isFocused = useIsFocused()
  const { clipboard } = usePlatform()
  // The result of parseInvite that awaits the user's answer.
  const [result, setResult] = useState(null)
  const [isPasting, setIsPasting] = useState(false)

  function openChat(groupId) {
    navigation.popTo('ChatList')
    navigation.navigate('Chat', { groupId })
  }

  function handleResult(parsed) {
    setIsPasting(false)
    const isMember = parsed.invite && selectGroup(store.getState(), parsed.invite.groupId)
    if (isMember) openChat(parsed.invite.groupId)
    else setResult(parsed)
  }

  const handleOpenedLink = useEffectEvent((link) => handleResult(parseInvite(link)))
  useEffect(() => {
    if (openedLink) handleOpenedLink(openedLink)
  }, [openedLink])

  async function pasteLink() {
    const parsed = parseInvite(await clipboard.getText())
    if (parsed.invite) handleResult(parsed)
    else setIsPasting(true)
  }

  function dismissResult() {
    setResult(null)
    if (openedLink) navigation.goBack()
  }

  const [acceptInvite, isJoining] = useSingleFlight(async () => openChat(await dispatch(joinGroup(result.invite))), {
    errorMessages: { tooManyGroups: t('common:errors.tooManyGroups') }
  })

  return (
    <Screen header={<AppHeader title={t('common:join.title')} />} scrollable={false} hasBottomInset={false}>
      {openedLink ? (
        <Illustration name="welcome" />
      ) : (
        <InviteScanner
          isActive={isFocused && !result && !isPasting}
          onScan={(text) => handleResult(parseInvite(text))}
          onPaste={pasteLink}
        />
      )}
      <PasteLinkSheet
        visible={isPasting}
        onInvite={(invite) => handleResult({ invite })}
        onDismiss={() => setIsPasting(false)}
      />
      <ConfirmJoinSheet invite={result?.invite} isJoining={isJoining} onJoin={acceptInvite} onDismiss={dismissResult} />
      <InvalidInviteSheet error={result?.error} onDismiss={dismissResult} />
    </Screen>
  )
}
