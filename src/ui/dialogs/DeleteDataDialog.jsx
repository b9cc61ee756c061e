import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { deleteAllData } from '../../store/app'
import { selectGroups } from '../../store/groups'
import { selectSosSession } from '../../store/sos'
import { selectIsTrackerConnected, selectTracker } from '../../store/tracker'
import { ConfirmDialog, InfoNote, useNotice, useSingleFlight } from '..'
import { selectHasGroupRoute } from './selectHasGroupRoute'
import { SosCancelNote } from './SosCancelNote'

const selectUnreachableGroups = (state) => selectGroups(state).filter(({ id }) => !selectHasGroupRoute(state, id))
const selectIsTrackerUnreachable = (state) => selectTracker(state) !== null && !selectIsTrackerConnected(state)

export function DeleteDataDialog({ visible, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const showNotice = useNotice()
  const unreachableGroups = useSelector(selectUnreachableGroups, shallowEqual)
  const isTrackerUnreachable = useSelector(selectIsTrackerUnreachable)
  const sosSession = useSelector(selectSosSession)
  const [deleteData, isDeleting] = useSingleFlight(
    async () => {
      const { isGroupInformed } = await dispatch(deleteAllData())
      showNotice(isGroupInformed ? t('common:deleteData.done') : t('common:deleteData.doneUninformed'))
    },
    {
      errorMessage: t('common:deleteData.failed')
    }
  )

  return (
    <ConfirmDialog
      visible={visible}
      icon="delete-outline"
      title={t('common:deleteData.title')}
      message={t('common:deleteData.message')}
      confirmLabel={t('common:deleteData.confirm')}
      cancelLabel={t('common:deleteData.keep')}
      emphasis="cancel"
      isBusy={isDeleting}
      onConfirm={deleteData}
      onDismiss={onDismiss}
    >
      {sosSession && <SosCancelNote hasRoute={!unreachableGroups.some(({ id }) => id === sosSession.groupId)} />}
      {unreachableGroups.length > 0 && (
        <InfoNote tone="muted" icon="cloud-off-outline">
          {t('common:deleteData.noRoute', { names: unreachableGroups.map(({ name }) => name).join(', ') })}
        </InfoNote>
      )}
      {isTrackerUnreachable && (
        <InfoNote tone="radio" icon="radio-handheld">
          {t('common:deleteData.trackerKeepsChannels')}
        </InfoNote>
      )}
    </ConfirmDialog>
  )
}
