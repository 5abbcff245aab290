import { router } from 'expo-router'

/** A screen that a link opened may have no history, so it returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function navigateHome(): void {
  router.dismissTo('/')
}
