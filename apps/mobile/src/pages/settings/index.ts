export * from './ui/settings-screen'
