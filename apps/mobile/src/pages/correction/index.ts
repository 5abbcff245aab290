export { CorrectionScreen } from './ui/correction-screen'
