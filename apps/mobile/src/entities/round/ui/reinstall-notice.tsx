import type { RoundSummary } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/shared/ui'
import { useOwnAnswers } from '../model/use-round'

/** Renders nothing unless the member has committed and this phone does not hold their grades. */
export function ReinstallNotice({ round }: { round: RoundSummary }): ReactNode {
  const { t } = useTranslation('round')
  const { isSuccess, data: answers } = useOwnAnswers(round.id)
  const areGradesMissing = isSuccess && Object.keys(answers?.gradeByOptionId ?? {}).length === 0
  if (round.answerStatus !== 'committed' || round.isKeyLost || !areGradesMissing) return null

  const phase = round.state === 'open' ? 'beforeDeadline' : 'afterDeadline'
  return <Notice title={t('reinstall.title')} description={t(`reinstall.${phase}`)} />
}
