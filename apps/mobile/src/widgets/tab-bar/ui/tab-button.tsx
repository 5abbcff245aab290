import { useTabTrigger } from 'expo-router/ui'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { Icon, Text } from '@/shared/ui'
import type { Tab } from '../model/tabs'

interface TabButtonProps {
  tab: Tab
  hasIcon: boolean
}

export function TabButton({ tab, hasIcon }: TabButtonProps): ReactNode {
  const { t } = useTranslation('home')
  const { switchTab, triggerProps } = useTabTrigger({ name: tab.name })
  const isSelected = triggerProps.isFocused
  const label = t(`tabs.${tab.name}`)
  const tone = isSelected ? 'primary' : 'muted'

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => switchTab(tab.name, {})}
      testID={`tab-${tab.name}`}
      className={cn(
        'flex-1 items-center justify-center rounded-full active:opacity-70',
        isSelected && 'bg-muted',
      )}
    >
      {hasIcon && <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={20} tone={tone} />}
      <Text variant="caption" weight="medium" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  )
}
