import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui'
import type { ReactNode } from 'react'
import { TABS } from '../model/tabs'
import { TabBar } from './tab-bar'

/** The hidden `TabList` declares the routes, and `TabBar` draws their buttons. */
export function TabNavigator(): ReactNode {
  return (
    <Tabs>
      <TabSlot style={{ flex: 1 }} />
      <TabBar />
      <TabList style={{ display: 'none' }}>
        {TABS.map(({ name, href }) => (
          <TabTrigger key={name} name={name} href={href} />
        ))}
      </TabList>
    </Tabs>
  )
}
