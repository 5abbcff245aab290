import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { useCreateDecision } from '@/features/create-decision'
import { ActionSheet, ErrorSheet, Icon, type SheetAction } from '@/shared/ui'

export function StartButton(): ReactNode {
  const { t } = useTranslation('home')
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const createDecision = useCreateDecision()

  const actions: SheetAction[] = [
    {
      label: t('start.newDecision'),
      description: t('start.newDecisionDescription'),
      icon: 'create-outline',
      onPress: createDecision.mutate,
      testID: 'menu-new-decision',
    },
    {
      label: t('start.join'),
      description: t('start.joinDescription'),
      icon: 'enter-outline',
      onPress: () => router.navigate('/join'),
      testID: 'menu-join-with-code',
    },
  ]

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('start.title')}
        onPress={() => setIsMenuOpen(true)}
        testID="start-button"
        className="size-14 items-center justify-center rounded-full bg-primary shadow-floating active:opacity-80"
      >
        <Icon name="add" size={28} tone="onPrimary" />
      </Pressable>
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('start.title')}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      <ErrorSheet
        title={t('start.failureTitle')}
        error={createDecision.error}
        onClose={createDecision.reset}
      />
    </>
  )
}
