export { SignScreen } from './ui/sign-screen'
