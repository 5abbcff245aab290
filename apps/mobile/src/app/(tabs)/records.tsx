export { RecordsScreen as default } from '@/pages/home'
