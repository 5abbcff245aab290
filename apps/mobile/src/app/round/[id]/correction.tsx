export { CorrectionScreen as default } from '@/pages/correction'
