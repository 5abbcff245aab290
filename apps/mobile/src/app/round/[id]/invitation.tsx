export { InvitationScreen as default } from '@/pages/invitation'
