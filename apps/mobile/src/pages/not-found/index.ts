export { NotFoundScreen } from './ui/not-found-screen'
