import { router, useNavigation, type Href } from 'expo-router'
import { useCallback } from 'react'

/** Each link pushes its own Join screen. The returned function replaces all of them with `href`. */
export function useLeaveJoin(): (href: Href) => void {
  const navigation = useNavigation()
  return useCallback(
    (href) => {
      const routes = navigation.getState()?.routes ?? []
      const joinScreenCount = routes.filter(({ name }) => name.startsWith('join/')).length
      if (joinScreenCount > 1) router.dismiss(joinScreenCount - 1)
      router.dismissTo(href)
    },
    [navigation],
  )
}
