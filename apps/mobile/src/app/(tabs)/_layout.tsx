export { TabNavigator as default } from '@/widgets/tab-bar'
