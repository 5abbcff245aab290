import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useRound } from '@/entities/round'
import { QueryBoundary } from '@/shared/ui'
import type { CorrectionParams } from '../model/correction-form'
import { CorrectionForm } from './correction-form'

export function CorrectionScreen(): ReactNode {
  const { id, ...params } = useLocalSearchParams<{ id: string } & CorrectionParams>()
  return (
    <QueryBoundary query={useRound(id)} testID="screen-correction">
      {(round) => <CorrectionForm round={round} params={params} />}
    </QueryBoundary>
  )
}
