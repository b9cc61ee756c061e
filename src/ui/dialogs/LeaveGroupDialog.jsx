import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { leaveGroup } from '../../store/groups'
import { selectMembers } from '../../store/members'
import { selectSosSession } from '../../store/sos'
import { ConfirmDialog, InfoNote, useNotice, useSingleFlight } from '..'
import { selectHasGroupRoute } from './selectHasGroupRoute'
import { SosCancelNote } from './SosCancelNote'

/** Visible while `group` is set. */
export function LeaveGroupDialog({ group, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const showNotice = useNotice()
  const hasRoute = useSelector((state) => group && selectHasGroupRoute(state, group.id))
  const hasOtherMembers = useSelector((state) => group && selectMembers(state, group.id).length > 0)
  const hasSos = useSelector((state) => group && selectSosSession(state)?.groupId === group.id)

  const [handleLeave, isLeaving] = useSingleFlight(async () => {
    const { isGroupInformed } = await dispatch(leaveGroup(group.id))
    const { name } = group
    showNotice(
      hasOtherMembers && !isGroupInformed
        ? t('common:leave.doneUninformed', { name })
        : t('common:leave.done', { name })
    )
    onDismiss()
  })

  return (
    <ConfirmDialog
      visible={group !== null}
      icon="exit-to-app"
      title={t('common:leave.title', { name: group?.name })}
      message={t('common:leave.message')}
      confirmLabel={t('common:leave.action')}
      cancelLabel={t('common:leave.stay')}
      emphasis="cancel"
      isBusy={isLeaving}
      onConfirm={handleLeave}
      onDismiss={onDismiss}
    >
      {hasSos && <SosCancelNote hasRoute={hasRoute} />}
      {!hasSos && !hasRoute && hasOtherMembers && (
        <InfoNote tone="muted" icon="cloud-off-outline">
          {t('common:leave.noRoute')}
        </InfoNote>
      )}
    </ConfirmDialog>
  )
}
