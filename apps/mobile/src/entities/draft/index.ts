export * from './model/use-draft'
