export { JoinScreen as default } from '@/pages/join'
