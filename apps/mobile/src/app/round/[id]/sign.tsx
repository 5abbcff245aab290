export { SignScreen as default } from '@/pages/sign'
