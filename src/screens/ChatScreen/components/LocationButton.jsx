import { useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsLocating } from '../../../store/location'
import { ConfirmDialog, IconButton, Spinner, usePermission, useSingleFlight, useStyles } from '../../../ui'

/** Calls `onShare` once the location permission is granted, and explains a refusal. */
export function LocationButton({ groupId, onShare }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const permission = usePermission('location')
  const isLocating = useSelector((state) => selectIsLocating(state, groupId))
  const [isRefusalVisible, setIsRefusalVisible] = useState(false)

  const [handlePress] = useSingleFlight(async () => {
    const status = permission.status === 'granted' ? 'granted' : await permission.request()
    if (status === 'granted') await onShare()
    else setIsRefusalVisible(true)
  })

  function handleOpenSettings() {
    setIsRefusalVisible(false)
    permission.openSettings()
  }

  return (
    <>
      {isLocating ? (
        <View style={styles.busyButton}>
          <Spinner color="onAppBarAction" />
        </View>
      ) : (
        <IconButton
          icon="map-marker-radius"
          label={t('chat:composer.sendLocation')}
          color="onAppBarAction"
          backgroundColor="appBarAction"
          onPress={handlePress}
        />
      )}
      <ConfirmDialog
        visible={isRefusalVisible}
        icon="map-marker-off-outline"
        title={t('chat:locationDenied.title')}
        message={t('chat:locationDenied.message')}
        confirmLabel={t('common:actions.openSettings')}
        cancelLabel={t('common:actions.notNow')}
        onConfirm={handleOpenSettings}
        onDismiss={() => setIsRefusalVisible(false)}
      />
    </>
  )
}

const createStyles = ({ colors }) => ({
  busyButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    backgroundColor: colors.appBarAction
  }
})
