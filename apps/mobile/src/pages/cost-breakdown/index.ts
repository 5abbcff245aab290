export { DraftCostsScreen } from './ui/draft-costs-screen'
export { RoundCostsScreen } from './ui/round-costs-screen'
