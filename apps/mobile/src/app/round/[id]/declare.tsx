export { DeclareScreen as default } from '@/pages/declare'
