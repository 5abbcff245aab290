import type { NextAction, RoundSummary } from '@kinpact/sync'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RunAgainButton, SuccessorButton } from '@/features/replace-round'
import { Button } from '@/shared/ui'

/** Signing is reached through Result, so that a member sees their own part first. */
const LINKS = {
  answer: { labelKey: 'actions.answer', subpath: '/declare' },
  consent: { labelKey: 'actions.consent', subpath: '' },
  start_signing: { labelKey: 'actions.sign', subpath: '/result' },
  sign: { labelKey: 'actions.sign', subpath: '/result' },
} as const

interface NextActionButtonProps {
  round: RoundSummary
  action: NextAction
}

export function NextActionButton({ round, action }: NextActionButtonProps): ReactNode {
  const { t } = useTranslation('home')
  if (action === 'run_again') return <RunAgainButton roundId={round.id} />
  if (action === 'join_successor') return <SuccessorButton round={round} />

  const { labelKey, subpath } = LINKS[action]
  return (
    <Button
      label={t(labelKey)}
      onPress={() => router.navigate(`/round/${round.id}${subpath}`)}
      testID="next-action"
    />
  )
}
