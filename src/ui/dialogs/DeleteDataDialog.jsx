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

export function DeleteDataDialog({ visible, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const showNotice = useNotice()
  const unreachableGroups = useSelector(selectUnreachableGroups, shallowEqual)
  const hasTracker = useSelector((state) => selectTracker(state) !== null)
  const isTrackerConnected = useSelector(selectIsTrackerConnected)
  const sosSession = useSelector(selectSosSession)
  const [deleteData, isDeleting] = useSingleFlight(
    async () => {
      const { isGroupInformed } = await dispatch(deleteAllData())
      showNotice(isGroupInformed ? t('common:deleteData.done') : t('common:deleteData.doneUninformed'))
    },
    { errorMessage: t('common:deleteData.failed') }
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
      {hasTracker && (
        <InfoNote tone={isTrackerConnected ? 'muted' : 'radio'} icon="radio-handheld">
          {isTrackerConnected
            ? t('common:deleteData.trackerLosesChannels')
            : t('common:deleteData.trackerKeepsChannels')}
        </InfoNote>
      )}
    </ConfirmDialog>
  )
}
