export { OpenRoundScreen } from './ui/open-round-screen'
