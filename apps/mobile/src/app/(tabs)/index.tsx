export { DecisionsScreen as default } from '@/pages/home'
