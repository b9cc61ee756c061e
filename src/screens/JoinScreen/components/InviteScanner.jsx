import { useEffect, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button, EmptyState, usePermission, usePlatform } from '../../../ui'
import { Viewfinder } from './Viewfinder'

/** The camera view, or the reason why there is none. Pasting a link is always offered. */
export function InviteScanner({ isActive, onScan, onPaste }) {
  const { t } = useTranslation()
  const { QrScanner } = usePlatform()
  const insets = useSafeAreaInsets()
  const { status, request, openSettings } = usePermission('camera')
  const [wasAsked, setWasAsked] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)

  useEffect(() => {
    if (status !== 'denied' || wasAsked) return
    setWasAsked(true)
    request()
  }, [request, status, wasAsked])

  const cameraStatus = hasFailed ? 'unavailable' : status
  if (cameraStatus === null || cameraStatus === 'granted') {
    return (
      <Viewfinder onPaste={onPaste}>
        {cameraStatus === 'granted' && (
          <QrScanner
            isActive={isActive}
            onScan={onScan}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Viewfinder>
    )
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
      <EmptyState
        icon={cameraStatus === 'denied' ? 'qrcode-scan' : 'camera-off-outline'}
        title={t(`common:join.camera.title.${cameraStatus}`)}
        message={t(`common:join.camera.message.${cameraStatus}`)}
      >
        <Button icon="content-paste" label={t('common:join.paste')} onPress={onPaste} />
        {cameraStatus === 'denied' && (
          <Button variant="outlined" icon="camera-outline" label={t('common:join.camera.allow')} onPress={request} />
        )}
        {cameraStatus === 'blocked' && (
          <Button
            variant="outlined"
            icon="cog-outline"
            label={t('common:actions.openSettings')}
            onPress={openSettings}
          />
        )}
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
