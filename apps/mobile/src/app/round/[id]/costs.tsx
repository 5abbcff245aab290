export { RoundCostsScreen as default } from '@/pages/cost-breakdown'
