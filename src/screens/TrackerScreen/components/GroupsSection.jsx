import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectGroups } from '../../../store/groups'
import { ListRow, SettingsSection, useIsCompact } from '../../../ui'
import { AddChannelDialog } from './AddChannelDialog'
import { GroupRow } from './GroupRow'

export function GroupsSection() {
  const { t } = useTranslation()
  const isCompact = useIsCompact()
  const groups = useSelector(selectGroups)
  const [groupToAdd, setGroupToAdd] = useState(null)

  return (
    <>
      <SettingsSection title={t('tracker:groups.title')} dividerInset={isCompact ? 16 : 72}>
        {groups.length === 0 && (
          <ListRow
            icon="account-group-outline"
            title={t('tracker:groups.none')}
            description={t('tracker:groups.noneDetail')}
          />
        )}
        {groups.map((group) => (
          <GroupRow key={group.id} group={group} onAdd={() => setGroupToAdd(group)} />
        ))}
      </SettingsSection>
      {groupToAdd && <AddChannelDialog group={groupToAdd} onDismiss={() => setGroupToAdd(null)} />}
    </>
  )
}
