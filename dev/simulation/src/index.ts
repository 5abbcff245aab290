export * from './sample-decision'
export * from './sample-families'
export * from './simulated-member'
