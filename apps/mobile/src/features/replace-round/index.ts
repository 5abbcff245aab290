export * from './ui/run-again-button'
export * from './ui/run-again-card'
export * from './ui/successor-button'
