import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectAreNodesLoaded, selectNodes } from '../../store/nodes'
import { selectTracker } from '../../store/tracker'
import { AppHeader, Button, EmptyState, Screen } from '../../ui'
import { NodeBrowser } from './components/NodeBrowser'
import { NodeMapSubtitle } from './components/NodeMapSubtitle'

export function NodeMapScreen({ navigation }) {
  const { t } = useTranslation()
  const nodes = useSelector(selectNodes)
  const areNodesLoaded = useSelector(selectAreNodesLoaded)
  const isPaired = useSelector((state) => selectTracker(state) !== null)

  if (areNodesLoaded && nodes.length === 0 && !isPaired) {
    return (
      <Screen
        header={<AppHeader title={t('maps:nodes.title')} />}
        padded={false}
        footer={<Button label={t('maps:nodes.noTracker.pair')} onPress={() => navigation.navigate('TrackerPairing')} />}
      >
        <EmptyState
          icon="radio-handheld"
          tone="radio"
          title={t('maps:nodes.noTracker.title')}
          message={t('maps:nodes.noTracker.message')}
        />
      </Screen>
    )
  }

  return (
    <Screen
      scrollable={false}
      hasBottomInset={false}
      header={<AppHeader title={t('maps:nodes.title')} subtitle={<NodeMapSubtitle />} />}
    >
      {areNodesLoaded && <NodeBrowser nodes={nodes} />}
    </Screen>
  )
}
