export * from './file-name'
export * from './html'
export * from './page-frame'
export { PAGE_MARGIN_POINTS } from './page-style'
