import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { FailureState, LoadingState, NotFoundState } from './query-states'
import { Screen } from './screen'

interface QueryBoundaryProps<Data> {
  /** Null data means that the item does not exist. */
  query: UseQueryResult<Data | null>
  /** The `testID` of the screen that `children` renders. */
  testID: string
  children(data: Data): ReactNode
}

/** Renders a loading, failure or not-found screen until `query` has data. */
export function QueryBoundary<Data>({
  query,
  testID,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.isSuccess && query.data !== null) return children(query.data)

  return (
    <Screen testID={testID}>
      {query.isPending && <LoadingState />}
      {query.isError && <FailureState error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && <NotFoundState />}
    </Screen>
  )
}
