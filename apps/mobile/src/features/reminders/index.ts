export * from './ui/reminder-prompt'
