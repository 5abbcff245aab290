export { RoundStatusScreen } from './ui/round-status-screen'
