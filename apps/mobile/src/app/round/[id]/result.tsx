export { ResultScreen as default } from '@/pages/result'
