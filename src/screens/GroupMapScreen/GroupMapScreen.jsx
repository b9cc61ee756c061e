import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import {
  AppHeader,
  HeaderAction,
  IconButton,
  MemberAvatar,
  Screen,
  SosHeaderButton,
  useBackHandler,
  useGroup,
  useIsCompact
} from '../../ui'
import { MapWithPanel, OwnLocationNote, PanelHeader, PanelList, useMapScreen } from '../../ui/map/panel'

import { EmptyGroupMessage } from './components/EmptyGroupMessage'
import { MemberDetails } from './components/MemberDetails'
import { MemberRow } from './components/MemberRow'
import { SharingButton } from './components/SharingButton'
import { SharingStatus } from './components/SharingStatus'
import { describePositionAge } from './describePositionAge'
import { useMemberEntries } from './useMemberEntries'

const toMarker = ({ id, name, position, age, isOld, isSos }) => ({
  id,
  kind: isSos ? 'sos' : 'member',
  memberId: id,
  name,
  position,
  detail: age,
  isOld
})

export function GroupMapScreen({ route }) {
  const { groupId } = route.params
  const { t } = useTranslation()
  const isCompact = useIsCompact()
  const group = useGroup(groupId)
  const [focus, setFocus] = useState(route.params.focus ?? null)
  const { isReady, permission, ownPosition, now, selectedId, setSelectedId, isExpanded, setIsExpanded } = useMapScreen(
    focus?.memberId
  )
  const entries = useMemberEntries({ groupId, focus, ownPosition, now })
  const selectedEntry = entries.find((entry) => entry.id === selectedId)
  const markers = entries.filter((entry) => entry.position).map(toMarker)

  function selectEntry(memberId) {
    setSelectedId(memberId)
    setIsExpanded(false)
    if (memberId !== focus?.memberId) setFocus(null)
  }

  // With a focus, Back returns to the message that opened the map.
  useBackHandler(Boolean(selectedEntry) && !focus, () => selectEntry(null))

  if (!group) return null

  const listHeader = (
    <PanelHeader
      title={entries.length > 0 ? t('maps:group.memberCount', { count: entries.length }) : t('maps:group.onlyYou')}
      caption={markers.length > 1 && (ownPosition ? t('maps:order.nearest') : t('maps:order.newest'))}
    >
      <SharingButton groupId={groupId} permission={permission} />
    </PanelHeader>
  )
  const detailsHeader = selectedEntry && (
    <PanelHeader
      leading={
        <MemberAvatar
          memberId={selectedId}
          name={selectedEntry.name}
          isHollow={selectedEntry.isOld || !selectedEntry.position}
        />
      }
      title={selectedEntry.name}
      titleColor="onSurface"
      caption={describePositionAge(t, selectedEntry)}
    >
      <IconButton icon="close" label={t('common:actions.close')} onPress={() => selectEntry(null)} />
    </PanelHeader>
  )
  const actions = (
    <>
      <HeaderAction
        icon={isExpanded ? 'map-outline' : 'format-list-bulleted'}
        label={isExpanded ? t('maps:view.showMap') : t('maps:view.showList')}
        onPress={() => {
          selectEntry(null)
          setIsExpanded(!isExpanded)
        }}
      />
      <SosHeaderButton groupId={groupId} />
    </>
  )

  return (
    <Screen
      scrollable={false}
      hasBottomInset={false}
      header={
        <AppHeader
          title={isCompact ? t('maps:view.map') : t('maps:group.title')}
          subtitle={group.name}
          actions={actions}
        />
      }
    >
      <MapWithPanel
        isReady={isReady}
        mapProps={{ markers, ownPosition, selectedId, onSelect: selectEntry }}
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
        header={detailsHeader ?? listHeader}
      >
        {selectedEntry ? (
          <MemberDetails groupId={groupId} entry={selectedEntry} onShowLatest={() => setFocus(null)} />
        ) : (
          <PanelList
            entries={entries}
            renderEntry={(entry) => <MemberRow entry={entry} onPress={() => selectEntry(entry.id)} />}
            header={
              <>
                <SharingStatus groupId={groupId} />
                <OwnLocationNote permission={permission} ownPosition={ownPosition} now={now} />
                {markers.length === 0 && <EmptyGroupMessage groupId={groupId} hasMembers={entries.length > 0} />}
              </>
            }
          />
        )}
      </MapWithPanel>
    </Screen>
  )
}
