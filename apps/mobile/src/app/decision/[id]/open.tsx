export { OpenRoundScreen as default } from '@/pages/open-round'
