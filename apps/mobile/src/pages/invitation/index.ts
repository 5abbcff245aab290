export { InvitationScreen } from './ui/invitation-screen'
