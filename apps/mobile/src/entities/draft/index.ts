export * from './model/is-blank-draft'
export * from './model/is-valid-period'
export * from './model/use-draft'
