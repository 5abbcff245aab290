export * from './ui/discarded-entries-notice'
