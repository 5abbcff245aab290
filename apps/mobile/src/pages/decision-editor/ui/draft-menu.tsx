import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { navigateHome } from '@/shared/lib/navigation'
import { useClient } from '@/shared/services'
import { ActionSheet, ConfirmSheet, ErrorSheet, IconButton, type SheetAction } from '@/shared/ui'

export function DraftMenu({ draftId }: { draftId: string }): ReactNode {
  const { t } = useTranslation(['decisionEditor', 'common'])
  const client = useClient()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)

  const duplicateDraft = useMutation({
    mutationFn: () => client.duplicateDraft(draftId),
    onSuccess: (copy) => router.replace(`/decision/${copy.id}?origin=duplicate`),
  })
  const deleteDraft = useMutation({
    mutationFn: () => client.deleteDraft(draftId),
    onSuccess: navigateHome,
  })

  const actions: SheetAction[] = [
    {
      label: t('menu.duplicate'),
      description: t('menu.duplicateDescription'),
      icon: 'copy-outline',
      onPress: duplicateDraft.mutate,
      testID: 'duplicate-draft',
    },
    {
      label: t('menu.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setIsConfirmingDelete(true),
      testID: 'delete-draft',
    },
  ]

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menu.open')}
        onPress={() => setIsMenuOpen(true)}
        testID="draft-menu"
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('menu.title')}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      <ErrorSheet
        title={t('menu.duplicateFailureTitle')}
        error={duplicateDraft.error}
        onClose={duplicateDraft.reset}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirmingDelete}
        title={t('menu.deleteTitle')}
        description={t('menu.deleteDescription')}
        confirmLabel={t('common:delete')}
        isBusy={deleteDraft.isPending}
        error={deleteDraft.error}
        onConfirm={deleteDraft.mutate}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  )
}
