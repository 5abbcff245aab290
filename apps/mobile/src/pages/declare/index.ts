export { DeclareScreen } from './ui/declare-screen'
