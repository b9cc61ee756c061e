import { useState } from 'react'
import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { validateDisplayName } from '../../../protocol/names'
import { selectIsTrackerConnected } from '../../../store/tracker'
import { AppHeader, Button, Screen, SegmentedProgress, useBackHandler, useIsCompact, useStyles } from '../../../ui'
import { describeRegion, PageIntro } from '../../../ui/tracker'
import { AnswerRow } from './AnswerRow'
import { ConnectionNote } from './ConnectionNote'
import { NameQuestion } from './NameQuestion'
import { RegionQuestion } from './RegionQuestion'
import { StyleQuestion } from './StyleQuestion'

const QUESTIONS = ['region', 'style', 'name']

export function QuestionsPage({ headerProps, answers, onChange, onSubmit }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const isConnected = useSelector(selectIsTrackerConnected)
  const [index, setIndex] = useState(0)
  const question = QUESTIONS[index]
  const isLast = index === QUESTIONS.length - 1
  const canSubmit = isConnected && validateDisplayName(answers.name).error === null

  const goBack = () => (index > 0 ? setIndex(index - 1) : navigation.goBack())
  useBackHandler(index > 0, goBack)

  const progressLabel = t('tracker:setup.step', { number: index + 1, total: QUESTIONS.length })
  const footer = (
    <View style={styles.buttons}>
      {index > 0 && !isCompact && (
        <Button label={t('common:actions.back')} variant="outlined" onPress={goBack} style={styles.backButton} />
      )}
      {isLast ? (
        <Button label={t('tracker:setup.start')} disabled={!canSubmit} onPress={onSubmit} style={styles.mainButton} />
      ) : (
        <Button label={t('common:actions.next')} onPress={() => setIndex(index + 1)} style={styles.mainButton} />
      )}
    </View>
  )

  // The key resets the scroll position for each question.
  return (
    <Screen key={question} header={<AppHeader {...headerProps} onBack={goBack} />} footer={footer}>
      <SegmentedProgress count={index + 1} total={QUESTIONS.length} label={progressLabel} />
      <PageIntro
        variant="headlineMedium"
        overline={progressLabel}
        title={t(`tracker:questions.${question}`)}
        message={t(`tracker:questionDetails.${question}`)}
      />
      {isLast && <ConnectionNote />}
      {question === 'region' && <RegionQuestion region={answers.region} onChange={(region) => onChange({ region })} />}
      {question === 'style' && <StyleQuestion style={answers.style} onChange={(style) => onChange({ style })} />}
      {question === 'name' && <NameQuestion name={answers.name} onChange={(name) => onChange({ name })} />}
      {index > 0 && (
        <AnswerRow
          question={t('tracker:setup.regionAnswer')}
          answer={describeRegion(t, answers.region)}
          onPress={() => setIndex(0)}
        />
      )}
      {index > 1 && (
        <AnswerRow
          question={t('tracker:setup.styleAnswer')}
          answer={t(`tracker:styles.${answers.style}`)}
          onPress={() => setIndex(1)}
        />
      )}
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing(1) },
  backButton: { minWidth: 112 },
  mainButton: { flex: 1 }
})
