import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectMembers } from '../../../store/members'
import { Button, EmptyState, useIsCompact } from '../../../ui'

export function EmptyChat({ groupId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const illustration = useIsCompact() ? undefined : 'emptyGroups'
  const hasOtherMembers = useSelector((state) => selectMembers(state, groupId).length > 0)

  if (hasOtherMembers) {
    return <EmptyState illustration={illustration} title={t('chat:empty.title')} message={t('chat:empty.sayHello')} />
  }
  // A member who has joined offline knows of nobody yet, so the text does not claim that the group is empty.
  return (
    <EmptyState illustration={illustration} title={t('chat:empty.title')} message={t('chat:empty.nobodyYet')}>
      <Button icon="qrcode" label={t('chat:empty.invite')} onPress={() => navigation.navigate('Invite', { groupId })} />
    </EmptyState>
  )
}
