import type { ReactNode } from 'react'
import { NotFoundState, Screen } from '@/shared/ui'

export function NotFoundScreen(): ReactNode {
  return (
    <Screen testID="screen-not-found">
      <NotFoundState />
    </Screen>
  )
}
