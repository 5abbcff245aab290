export * from './api/settings-repository'
export * from './model/use-settings'
