export * from './sample-decision'
export * from './sample-families'
export * from './simulated-member'
export { createMemberSteps } from './member-steps'
