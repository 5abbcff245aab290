export { RecordScreen as default } from '@/pages/record'
