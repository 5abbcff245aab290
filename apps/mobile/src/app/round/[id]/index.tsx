export { RoundStatusScreen as default } from '@/pages/round-status'
