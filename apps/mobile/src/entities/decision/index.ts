export * from './model/use-decision-list'
