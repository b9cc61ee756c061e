import { StyleSheet } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectHasWriteFailure } from '../store/app'
import { InfoNote } from '../ui'

export function WriteFailureBanner() {
  const { t } = useTranslation()
  const hasWriteFailure = useSelector(selectHasWriteFailure)
  if (!hasWriteFailure) return null

  return (
    <InfoNote tone="error" icon="content-save-alert-outline" style={styles.banner}>
      {t('common:failure.write')}
    </InfoNote>
  )
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } })
