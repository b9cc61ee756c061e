import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { InfoNote, SignalBars, Text, useFormat } from '../../../ui'
import { NavigateButton, PanelDetails, PositionSummary } from '../../../ui/map/panel'
import { getSignalLevel } from '../nodeEntries'
import { useNodeTexts } from '../useNodeTexts'

export function NodeDetails({ entry, now }) {
  const { t } = useTranslation()
  const { formatAge } = useFormat()
  const { node, shortName, offset } = entry
  const { position, hopCount } = node
  const { heardText, signalText } = useNodeTexts(node, now)

  const pathText = hopCount === 0 ? t('maps:nodes.direct') : t('maps:nodes.relayed', { count: hopCount })

  return (
    <PanelDetails>
      <View accessible style={styles.signal}>
        <SignalBars level={getSignalLevel(node.snr)} style={styles.bars} />
        <View style={styles.texts}>
          <Text face="medium">{hopCount === null ? heardText : `${heardText} · ${pathText}`}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {signalText}
          </Text>
        </View>
      </View>
      {position ? (
        <>
          <PositionSummary
            position={position}
            offset={offset}
            note={t('maps:nodes.positionAge', { age: formatAge(position.at, now) })}
          />
          <NavigateButton position={position} name={node.longName || shortName} />
        </>
      ) : (
        <InfoNote tone="muted" icon="map-marker-question-outline">
          {t('maps:nodes.noPosition')}
        </InfoNote>
      )}
    </PanelDetails>
  )
}

const styles = StyleSheet.create({
  signal: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  bars: { width: 58, justifyContent: 'center' },
  texts: { flex: 1 }
})
