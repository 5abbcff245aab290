import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { TABS } from '../model/tabs'
import { useTabBarLayout } from '../model/use-tab-bar-layout'
import { StartButton } from './start-button'
import { TabButton } from './tab-button'

export function TabBar(): ReactNode {
  const layout = useTabBarLayout()
  const isTextLarge = useIsStackedLayout()

  return (
    <View
      pointerEvents="box-none"
      className={cn('absolute right-0 bottom-0 left-0 justify-end', isTextLarge ? 'px-1' : 'px-4')}
      style={layout}
    >
      <View
        role="tablist"
        className={cn(
          'h-16 flex-row rounded-full border border-border bg-card p-1 shadow-floating',
          isTextLarge ? 'gap-14' : 'gap-19',
        )}
      >
        {TABS.map((tab) => (
          <TabButton key={tab.name} tab={tab} hasIcon={!isTextLarge} />
        ))}
      </View>
      <View className="absolute top-0 self-center">
        <StartButton />
      </View>
    </View>
  )
}
