export { DraftCostsScreen as default } from '@/pages/cost-breakdown'
