export * from './ui/delete-round-button'
