import type { ReactNode } from 'react'
import { Card, InfoRow } from '@/shared/ui'
import { RunAgainButton } from './run-again-button'

interface RunAgainCardProps {
  roundId: string
  title: string
  description: string
}

/** Offers a rerun on a screen whose main action is another one. */
export function RunAgainCard({ roundId, title, description }: RunAgainCardProps): ReactNode {
  return (
    <Card>
      <InfoRow icon="refresh" title={title} description={description} />
      <RunAgainButton roundId={roundId} variant="secondary" />
    </Card>
  )
}
