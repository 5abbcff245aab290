export { JoinScreen } from './ui/join-screen'
