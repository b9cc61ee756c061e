import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectGroups } from '../../../store/groups'
import { selectProfile, setStatsConsent } from '../../../store/profile'
import { BottomSheet, GroupAvatar, ListRow, SettingsSection, SwitchRow, useSingleFlight } from '../../../ui'
import { DeleteDataDialog, LeaveGroupDialog } from '../../../ui/dialogs'

export function PrivacySection() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const groups = useSelector(selectGroups)
  const { statsConsent } = useSelector(selectProfile)
  const [isChoosingGroup, setIsChoosingGroup] = useState(false)
  const [groupToLeave, setGroupToLeave] = useState(null)
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const [changeConsent] = useSingleFlight((hasConsent) => dispatch(setStatsConsent(hasConsent)))

  function chooseGroup(group) {
    setIsChoosingGroup(false)
    setGroupToLeave(group)
  }

  return (
    <>
      <SettingsSection title={t('common:settings.sections.privacy')}>
        <SwitchRow
          icon="chart-box-outline"
          title={t('common:settings.statistics.title')}
          description={statsConsent ? t('common:settings.statistics.on') : t('common:settings.statistics.off')}
          value={statsConsent}
          onValueChange={changeConsent}
        />
        {groups.length > 0 && (
          <ListRow
            icon="exit-to-app"
            title={t('common:settings.leaveGroup')}
            onPress={() => setIsChoosingGroup(true)}
          />
        )}
        <ListRow
          icon="delete-outline"
          title={t('common:deleteData.action')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </SettingsSection>
      <BottomSheet
        visible={isChoosingGroup}
        title={t('common:settings.leaveGroup')}
        onDismiss={() => setIsChoosingGroup(false)}
      >
        <SettingsSection dividerInset={72}>
          {groups.map((group) => (
            <ListRow
              key={group.id}
              leading={<GroupAvatar groupId={group.id} name={group.name} size={40} />}
              title={group.name}
              onPress={() => chooseGroup(group)}
            />
          ))}
        </SettingsSection>
      </BottomSheet>
      <LeaveGroupDialog group={groupToLeave} onDismiss={() => setGroupToLeave(null)} />
      <DeleteDataDialog visible={isConfirmingDeletion} onDismiss={() => setIsConfirmingDeletion(false)} />
    </>
  )
}
