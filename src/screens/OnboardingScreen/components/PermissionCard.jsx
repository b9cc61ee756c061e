import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button, Icon, Text, useStyles } from '../../../ui'
import { QuestionCard } from './QuestionCard'

/** `prompt` is the result of usePermissionPrompt. */
export function PermissionCard({ prompt, icon }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { name, status, isUnanswered, showPrompt, openSettings } = prompt
  const isBlocked = status === 'blocked' || status === 'unavailable'
  const isRefused = isBlocked || (status === 'denied' && !isUnanswered)

  function renderControl() {
    if (status === 'granted') {
      return (
        <View accessible aria-live="polite" style={styles.allowed}>
          <Icon name="check-circle" color="primary" />
          <Text face="medium" color="primary">
            {t('common:onboarding.allowed')}
          </Text>
        </View>
      )
    }
    if (isBlocked)
      return <Button variant="outlined" size="medium" label={t('common:actions.openSettings')} onPress={openSettings} />
    return (
      <Button
        variant="tonal"
        size="medium"
        label={t(`common:onboarding.permissionAction.${name}`)}
        onPress={showPrompt}
      />
    )
  }

  return (
    <QuestionCard
      icon={icon}
      title={t(`common:onboarding.permissionTitle.${name}`)}
      reason={
        isRefused ? t(`common:onboarding.permissionRefused.${name}`) : t(`common:onboarding.permissionReason.${name}`)
      }
    >
      {renderControl()}
    </QuestionCard>
  )
}

const createStyles = ({ colors, radii }) => ({
  allowed: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    borderRadius: radii.pill,
    backgroundColor: colors.background
  }
})
