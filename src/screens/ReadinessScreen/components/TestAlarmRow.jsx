import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectDeviceSettings, TEST_ALARM_DELAY_SECONDS, testAlarmRequested } from '../../../store/readiness'
import { Icon, ListRow, useNotice } from '../../../ui'

export function TestAlarmRow() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const showNotice = useNotice()
  const { hasNotificationPermission } = useSelector(selectDeviceSettings)

  function requestTestAlarm() {
    dispatch(testAlarmRequested())
    showNotice(t('alerts:test.notice', { seconds: TEST_ALARM_DELAY_SECONDS }))
  }

  return (
    <ListRow
      icon="bell-ring-outline"
      title={t('alerts:test.action')}
      description={t('alerts:test.hint')}
      trailing={<Icon name="play-circle-outline" color="primary" />}
      disabled={!hasNotificationPermission}
      onPress={requestTestAlarm}
    />
  )
}
