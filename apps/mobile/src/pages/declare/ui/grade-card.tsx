import { calculateCosts, GRADES, type CareOption } from '@kinpact/decision'
import { useImperativeHandle, useRef, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { cn } from '@/shared/lib/cn'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { AmountText, Card, ChoiceGroup, ErrorText, Heading, SplitRow } from '@/shared/ui'
import type { AnswerFormControl } from '../model/answer-form'

interface GradeCardProps {
  control: AnswerFormControl
  option: CareOption
  currency: string
  /** Called with the card's vertical offset when it holds the first error of a submit. */
  onFocus(cardOffset: number): void
}

export function GradeCard({ control, option, currency, onFocus }: GradeCardProps): ReactNode {
  const { t } = useTranslation(['declare', 'round'])
  const formatAmount = useFormatAmount(currency)
  const offsetRef = useRef(0)
  const { field, fieldState } = useController({ control, name: `gradeByOptionId.${option.id}` })
  const { ref, value, onChange } = field
  useImperativeHandle(ref, () => ({ focus: () => onFocus(offsetRef.current) }))

  return (
    <Card
      className={cn(fieldState.error && 'border-destructive')}
      onLayout={(event) => (offsetRef.current = event.nativeEvent.layout.y)}
    >
      <SplitRow>
        <Heading variant="body" weight="semibold">
          {option.name}
        </Heading>
        <AmountText variant="secondary">
          {t('monthlyCost', { amount: formatAmount(calculateCosts(option, 1).laterMonthCost) })}
        </AmountText>
      </SplitRow>
      <ErrorText message={fieldState.error?.message} />
      <ChoiceGroup
        label={t('gradeLabel', { name: option.name })}
        choices={GRADES.map((grade) => ({ value: grade, label: t(`round:grades.${grade}`) }))}
        selectedValue={value}
        onSelect={onChange}
        columnCount={3}
        testID={`grade-${option.position}`}
      />
    </Card>
  )
}
