import { useTranslation } from 'react-i18next'

import { IconButton, useBackHandler, useFormat } from '../../../ui'
import { NodeTag } from '../../../ui/map'
import {
  MapWithPanel,
  OwnLocationNote,
  PanelHeader,
  PanelList,
  PanelMessage,
  useMapScreen
} from '../../../ui/map/panel'
import { listNodeEntries } from '../nodeEntries'

import { NodeDetails } from './NodeDetails'
import { NodeRow } from './NodeRow'
import { ViewToggle } from './ViewToggle'

/** The map and the list of `nodes`, and the details of the selected one. */
export function NodeBrowser({ nodes }) {
  const { t } = useTranslation()
  const { formatDistance } = useFormat()
  const { isReady, permission, ownPosition, now, selectedId, setSelectedId, isExpanded, setIsExpanded } = useMapScreen()
  const entries = listNodeEntries({ nodes, ownPosition, now })
  const selectedEntry = entries.find((entry) => entry.id === selectedId)

  useBackHandler(Boolean(selectedEntry), () => setSelectedId(null))

  const markers = entries
    .filter(({ node }) => node.position)
    .map(({ id, node, shortName, offset, isOld }) => ({
      id,
      kind: 'node',
      name: shortName,
      position: node.position,
      detail: offset && formatDistance(offset.distanceMeters),
      isOld
    }))

  const header = selectedEntry ? (
    <PanelHeader
      leading={<NodeTag name={selectedEntry.shortName} isOld={selectedEntry.isOld} />}
      title={selectedEntry.node.longName || selectedEntry.shortName}
      titleColor="onSurface"
      caption={selectedEntry.id}
    >
      <IconButton icon="close" label={t('common:actions.close')} onPress={() => setSelectedId(null)} />
    </PanelHeader>
  ) : (
    <PanelHeader title={t('maps:nodes.count', { count: entries.length })}>
      <ViewToggle isList={isExpanded} onChange={setIsExpanded} />
    </PanelHeader>
  )

  return (
    <MapWithPanel
      isReady={isReady}
      mapProps={{ markers, ownPosition, selectedId, onSelect: setSelectedId }}
      // A selected node is shown on the map; closing it returns to the view that the user chose.
      isExpanded={isExpanded && !selectedEntry}
      onExpandedChange={setIsExpanded}
      header={header}
    >
      {selectedEntry ? (
        <NodeDetails entry={selectedEntry} now={now} />
      ) : (
        <PanelList
          entries={entries}
          renderEntry={(entry) => (
            <NodeRow entry={entry} now={now} hasLongName={isExpanded} onPress={() => setSelectedId(entry.id)} />
          )}
          header={
            <>
              <OwnLocationNote permission={permission} ownPosition={ownPosition} now={now} />
              {entries.length === 0 && (
                <PanelMessage
                  icon="access-point"
                  tone="radio"
                  title={t('maps:nodes.empty.title')}
                  message={t('maps:nodes.empty.message')}
                />
              )}
            </>
          }
        />
      )}
    </MapWithPanel>
  )
}
