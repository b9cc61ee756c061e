import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { groupMuted, isGroupMuted, MUTED_FOREVER } from '../../../store/groups'
import { HOUR_MS, MINUTE_MS } from '../../../tools/durations'
import { BottomSheet, InfoNote, ListRow, SettingsSection, useFormat, useNow, usePlatform } from '../../../ui'

const MUTE_OPTIONS = [
  { key: 'oneHour', icon: 'timer-sand', getEndTime: (now) => now + HOUR_MS },
  { key: 'eightHours', icon: 'weather-night', getEndTime: (now) => now + 8 * HOUR_MS },
  { key: 'forever', icon: 'bell-off-outline', getEndTime: () => MUTED_FOREVER }
]

export function MuteRow({ group }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clock } = usePlatform()
  const { formatTime } = useFormat()
  const isMuted = isGroupMuted(group, useNow(MINUTE_MS))
  const [isChoosing, setIsChoosing] = useState(false)

  function setMutedUntil(mutedUntil) {
    dispatch(groupMuted({ groupId: group.id, mutedUntil }))
    setIsChoosing(false)
  }

  function getDescription() {
    if (!isMuted) return t('common:groupInfo.mute.on')
    if (group.mutedUntil === MUTED_FOREVER) return t('common:groupInfo.mute.forever')
    return t('common:groupInfo.mute.until', { time: formatTime(group.mutedUntil) })
  }

  return (
    <>
      <ListRow
        icon={isMuted ? 'bell-off-outline' : 'bell-ring-outline'}
        title={t('common:groupInfo.mute.title')}
        description={getDescription()}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet visible={isChoosing} title={t('common:groupInfo.mute.title')} onDismiss={() => setIsChoosing(false)}>
        <SettingsSection>
          {isMuted && (
            <ListRow
              icon="bell-ring-outline"
              title={t('common:groupInfo.mute.unmute')}
              trailing={null}
              onPress={() => setMutedUntil(null)}
            />
          )}
          {MUTE_OPTIONS.map(({ key, icon, getEndTime }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`common:groupInfo.mute.options.${key}`)}
              trailing={null}
              onPress={() => setMutedUntil(getEndTime(clock.now()))}
            />
          ))}
        </SettingsSection>
        <InfoNote icon="alert-octagon-outline">{t('common:groupInfo.mute.sosNote')}</InfoNote>
      </BottomSheet>
    </>
  )
}
