import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Returns a scroll view's `refreshControl`, or undefined without `onRefresh`. */
export function useRefreshControl(
  onRefresh: (() => Promise<void>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const insets = useSafeAreaInsets()
  const refresh = useMutation({ mutationFn: onRefresh })
  if (!onRefresh) return undefined

  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      progressViewOffset={insets.top}
      tintColorClassName="accent-primary"
      colorsClassName="accent-primary"
      progressBackgroundColorClassName="accent-card"
    />
  )
}
