import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectProfile } from '../../../store/profile'
import { BottomSheet, Button, GroupAvatar } from '../../../ui'
import { SheetMessage } from './SheetMessage'

export function ConfirmJoinSheet({ invite, isJoining, onJoin, onDismiss }) {
  const { t } = useTranslation()
  const { displayName } = useSelector(selectProfile)

  return (
    <BottomSheet visible={invite !== undefined} label={t('common:join.title')} onDismiss={onDismiss}>
      {invite && (
        <SheetMessage
          picture={<GroupAvatar groupId={invite.groupId} name={invite.name} size={64} />}
          title={t('common:join.confirm.title', { name: invite.name })}
          message={t('common:join.confirm.message', { name: displayName })}
        >
          <Button icon="check" label={t('common:join.confirm.action')} isLoading={isJoining} onPress={onJoin} />
          <Button variant="text" size="medium" label={t('common:actions.notNow')} onPress={onDismiss} />
        </SheetMessage>
      )}
    </BottomSheet>
  )
}
