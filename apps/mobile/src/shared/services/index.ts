export type * from './app-services'
export * from './services-context'
export * from './use-screen-protection'
