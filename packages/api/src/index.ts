export type * from './documents'
