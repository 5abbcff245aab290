export { DecisionsScreen } from './ui/decisions-screen'
export { RecordsScreen } from './ui/records-screen'
