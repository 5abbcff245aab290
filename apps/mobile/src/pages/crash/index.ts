export { CrashScreen } from './ui/crash-screen'
