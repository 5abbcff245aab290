export * from './ui/run-again-button'
export * from './ui/successor-button'
