import { zodResolver } from '@hookform/resolvers/zod'
import type { AnswerDraft, Answers, RoundSummary } from '@kinpact/sync'
import { router } from 'expo-router'
import { useRef, useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useDevicePreferences } from '@/shared/services'
import { Button, Heading, Screen, Text } from '@/shared/ui'
import { createAnswerSchema } from '../model/answer-form'
import { CapacityCard } from './capacity-card'
import { CommitSheet } from './commit-sheet'
import { DraftAutosave } from './draft-autosave'
import { GradeCard } from './grade-card'

/** The gap between the header bar and a card that was scrolled into view. */
const SCROLL_MARGIN = 12

interface AnswerFormProps {
  round: RoundSummary
  initialDraft: AnswerDraft
}

export function AnswerForm({ round, initialDraft }: AnswerFormProps): ReactNode {
  const { t } = useTranslation('declare')
  const { locale } = useDevicePreferences()
  const isMotionReduced = useReducedMotion()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const [answersToConfirm, setAnswersToConfirm] = useState<Answers | null>(null)
  const [isCommitted, setIsCommitted] = useState(false)

  const { options, currency } = round.snapshot
  const { control, handleSubmit, subscribe } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(createAnswerSchema(options, { locale, currency })),
    defaultValues: initialDraft,
  })

  function handleValidAnswers(answers: Answers): void {
    Keyboard.dismiss()
    setAnswersToConfirm(answers)
  }

  function handleCardFocus(cardOffset: number): void {
    Keyboard.dismiss()
    scrollRef.current?.scrollTo({ y: cardOffset - SCROLL_MARGIN, animated: !isMotionReduced })
  }

  return (
    <Screen
      testID="screen-declare"
      title={t('title')}
      subtitle={t('subtitle')}
      scrollRef={scrollRef}
      footer={
        <>
          <DraftAutosave roundId={round.id} subscribe={subscribe} isCommitted={isCommitted} />
          <Button label={t('commit')} onPress={handleSubmit(handleValidAnswers)} testID="commit" />
        </>
      }
    >
      <CapacityCard control={control} currency={currency} />
      <View className="gap-0.5">
        <Heading>{t('gradesHeading')}</Heading>
        <Text variant="secondary">{t('gradesHint')}</Text>
      </View>
      {options.map((option) => (
        <GradeCard
          key={option.id}
          control={control}
          option={option}
          currency={currency}
          onFocus={handleCardFocus}
        />
      ))}
      <Button
        label={t('costsLink')}
        variant="link"
        icon="bar-chart-outline"
        onPress={() => router.navigate(`/round/${round.id}/costs`)}
      />
      {answersToConfirm && !isCommitted && (
        <CommitSheet
          round={round}
          answers={answersToConfirm}
          onCommitted={() => setIsCommitted(true)}
          onCancel={() => setAnswersToConfirm(null)}
        />
      )}
    </Screen>
  )
}
