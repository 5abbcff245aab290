export { RecordScreen } from './ui/record-screen'
