export const decisionEditor = {} as const
