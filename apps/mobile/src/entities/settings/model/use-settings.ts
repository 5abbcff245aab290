import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useServices } from '@/shared/services'
import { readSettings, updateSettings, type Settings } from '../api/settings-repository'

const SETTINGS_QUERY_KEY = ['settings']

export function useSettings(): UseQueryResult<Settings> {
  const { storage } = useServices()
  return useQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: () => readSettings(storage) })
}

export function useUpdateSettings(): UseMutationResult<Settings, Error, Partial<Settings>> {
  const { storage } = useServices()
  const queryClient = useQueryClient()
  return useMutation({
    // Mutations with one scope run in sequence, so no read-modify-write overwrites another.
    scope: { id: 'settings' },
    mutationFn: (changes) => updateSettings(storage, changes),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_QUERY_KEY, settings),
  })
}
