import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from './confirm-sheet'

/** Asks before the back button, Android back or the iOS swipe removes the screen. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean
}): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action))

  function handleDiscard(): void {
    setBlockedAction(null)
    if (blockedAction) navigation.dispatch(blockedAction)
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={blockedAction !== null}
      title={t('unsavedChanges.title')}
      description={t('unsavedChanges.description')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  )
}
