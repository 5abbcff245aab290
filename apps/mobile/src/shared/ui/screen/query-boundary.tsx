import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { LoadingScreen } from './loading-screen'
import { FailureState, NotFoundState } from './query-states'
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
  if (query.isPending) return <LoadingScreen testID={testID} />
  if (query.isSuccess && query.data !== null) return children(query.data)

  return (
    <Screen testID={testID}>
      {query.isError && <FailureState error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && <NotFoundState />}
    </Screen>
  )
}
