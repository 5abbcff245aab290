import { describe, it } from 'vitest'
import { REPOSITORY_CONTRACT } from '../../../server/test/support/repository-contract'
import { createInMemoryRoundRepository } from './in-memory-round-repository'

describe('the in-memory repository', () => {
  it.each(Object.entries(REPOSITORY_CONTRACT))('%s', async (_title, expectBehaviour) => {
    await expectBehaviour(createInMemoryRoundRepository())
  })
})
