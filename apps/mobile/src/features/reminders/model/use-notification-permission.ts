import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useIsAppActive } from '@/shared/lib/use-is-app-active'
import { useServices, type NotificationPermission } from '@/shared/services'

const PERMISSION_QUERY_KEY = ['notification-permission']

export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const { notifications } = useServices()
  const isAppActive = useIsAppActive()
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    // A stale query refetches when it is enabled, so a change in the system settings shows on resume.
    enabled: isAppActive,
    staleTime: 0,
  })
}

export function useRequestNotificationPermission(): UseMutationResult<
  NotificationPermission,
  Error,
  void
> {
  const { notifications } = useServices()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  })
}
