export { NotFoundScreen as default } from '@/pages/not-found'
