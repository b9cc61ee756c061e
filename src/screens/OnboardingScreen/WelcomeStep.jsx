import { useRef } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { parseInvite } from '../../protocol/invite'
import { validateDisplayName } from '../../protocol/names'
import {
  Button,
  DisplayNameField,
  Illustration,
  Screen,
  Text,
  useIsCompact,
  useStyles,
  useValidatedText,
  Wordmark
} from '../../ui'
import { LanguageChips } from './components/LanguageChips'

export function WelcomeStep({ navigation, openedLink }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const isCompact = useIsCompact()
  const name = useValidatedText(validateDisplayName)
  const inputRef = useRef(null)
  const invite = openedLink && parseInvite(openedLink).invite

  function handleContinue() {
    name.submit(
      (displayName) => navigation.navigate('Permissions', { displayName }),
      () => inputRef.current.focus()
    )
  }

  const noAccountNote = (
    <Text variant="bodySmall" color="onSurfaceVariant" align="center">
      {t('common:onboarding.noAccount')}
    </Text>
  )

  return (
    <Screen
      padded={false}
      footer={
        <>
          <Button label={t('common:actions.continue')} onPress={handleContinue} />
          {!isCompact && noAccountNote}
        </>
      }
      header={<View style={[styles.brand, { height: insets.top }]} />}
    >
      <View>
        <View style={[styles.brand, styles.intro]}>
          <Wordmark />
          <Text variant="bodyLarge" color="onAppBar" align="center">
            {invite ? t('common:onboarding.pendingInvite', { name: invite.name }) : t('common:onboarding.tagline')}
          </Text>
        </View>
        <Illustration name="welcome" />
      </View>
      <View style={styles.form}>
        <LanguageChips />
        <DisplayNameField
          ref={inputRef}
          value={name.text}
          error={name.error}
          onChangeText={name.setText}
          onSubmitEditing={handleContinue}
        />
        {isCompact && noAccountNote}
      </View>
    </Screen>
  )
}

const createStyles = ({ colors, spacing }) => ({
  brand: { backgroundColor: colors.brand },
  intro: { gap: 4, paddingHorizontal: 24, paddingTop: 12, paddingBottom: 8 },
  form: { gap: spacing(2.5), paddingHorizontal: 16 }
})
