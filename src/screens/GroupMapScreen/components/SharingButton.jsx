import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSharingSession } from '../../../store/positionSharing'
import { Button, IconButton, useIsCompact } from '../../../ui'

import { SharingSheet } from './SharingSheet'

const SHARING_ICON = 'map-marker-radius'

export function SharingButton({ groupId, permission }) {
  const { t } = useTranslation()
  const isCompact = useIsCompact()
  const isSharing = useSelector((state) => selectSharingSession(state, groupId) !== null)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const buttonProps = { icon: SHARING_ICON, onPress: () => setIsSheetVisible(true) }

  const button = isCompact ? (
    <IconButton
      {...buttonProps}
      label={t('maps:sharing.title')}
      color="onPrimaryContainer"
      backgroundColor="primaryContainer"
    />
  ) : (
    <Button
      {...buttonProps}
      variant="tonal"
      size="medium"
      label={t('maps:sharing.open')}
      accessibilityLabel={t('maps:sharing.title')}
    />
  )

  return (
    <>
      {!isSharing && button}
      <SharingSheet
        groupId={groupId}
        permission={permission}
        visible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  )
}
