import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, type CareOption } from '@kinpact/decision'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Heading, SplitRow, Text } from '@/shared/ui'
import { OptionCard } from './option-card'

const LIMITS = { minimum: MIN_OPTION_COUNT, maximum: MAX_OPTION_COUNT }

interface OptionListProps {
  draftId: string
  currency: string
  options: CareOption[]
}

export function OptionList({ draftId, currency, options }: OptionListProps): ReactNode {
  const { t } = useTranslation('decisionEditor')
  const optionCount = options.length
  const isFull = optionCount >= MAX_OPTION_COUNT

  function openOptionEditor(optionId: string): void {
    router.navigate(`/decision/${draftId}/option/${optionId}`)
  }

  return (
    <>
      <SplitRow className="pt-1">
        <Heading>{t('options.heading')}</Heading>
        <Text variant="secondary">{t('options.usage', { optionCount, ...LIMITS })}</Text>
      </SplitRow>
      {options.map((option) => (
        <OptionCard
          key={option.id}
          option={option}
          currency={currency}
          onPress={() => openOptionEditor(option.id)}
        />
      ))}
      {optionCount === 0 && <Text tone="muted">{t('options.noneHint', LIMITS)}</Text>}
      {optionCount === 1 && <Text variant="secondary">{t('options.oneHint')}</Text>}
      {isFull && <Text variant="secondary">{t('options.fullHint', LIMITS)}</Text>}
      <Button
        label={t('options.add')}
        variant="dashed"
        icon="add"
        isDisabled={isFull}
        onPress={() => openOptionEditor('new')}
        testID="add-option"
      />
    </>
  )
}
