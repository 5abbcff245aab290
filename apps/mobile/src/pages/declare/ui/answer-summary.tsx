import type { Snapshot } from '@kinpact/api'
import type { Answers } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { Card, FigureRow, Heading, Pill, SplitRow } from '@/shared/ui'

interface AnswerSummaryProps {
  answers: Answers
  snapshot: Snapshot
}

export function AnswerSummary({ answers, snapshot }: AnswerSummaryProps): ReactNode {
  const { t } = useTranslation(['declare', 'round'])
  const formatAmount = useFormatAmount(snapshot.currency)
  const { money, days, room } = answers.capacity
  const gradedOptions = snapshot.options.flatMap((option) => {
    const grade = answers.gradeByOptionId[option.id]
    return grade ? [{ ...option, grade }] : []
  })

  return (
    <>
      <Card className="gap-2">
        <SplitRow>
          <Heading>{t('summaryHeading')}</Heading>
          <Pill label={t('round:onlyYouSeeThis')} icon="lock-closed" />
        </SplitRow>
        <FigureRow label={t('money')} value={formatAmount(money)} />
        <FigureRow label={t('days')} value={String(days)} />
        <FigureRow label={t('room')} value={room ? t('yes') : t('no')} />
      </Card>
      {gradedOptions.length > 0 && (
        <Card className="gap-2">
          <Heading>{t('summaryGradesHeading')}</Heading>
          {gradedOptions.map(({ id, name, grade }) => (
            <FigureRow key={id} label={name} value={t(`round:grades.${grade}`)} />
          ))}
        </Card>
      )}
    </>
  )
}
