export { PrivacyScreen } from './ui/privacy-screen'
