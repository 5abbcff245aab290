export { useTabBarLayout } from './model/use-tab-bar-layout'
export { TabNavigator } from './ui/tab-navigator'
