export * from './model/use-create-decision'
