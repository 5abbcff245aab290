export { ResultScreen } from './ui/result-screen'
