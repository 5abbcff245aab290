import { describe, expect, it } from 'vitest'
import { createTestClient, deviceTime, documents, roundId, roundView } from '../test/client-fixture'

const { round, commitments, grades, partialSums, recordEntries: entries } = documents
const roundPath = `/rounds/${roundId}`
const receipt = { serverTime: deviceTime }
const invitation = { round, organizerName: 'Asha', serverTime: deviceTime }

describe('createApiClient', () => {
  it.each([
    ['findRoundByCode', ['7KQ4M2XD'], '/rounds/by-code/7KQ4M2XD', invitation, invitation],
    ['getRound', [roundId], roundPath, roundView, roundView],
    ['listCommitments', [roundId], `${roundPath}/commitments`, { commitments }, commitments],
    [
      'listPartialSums',
      [roundId, 2],
      `${roundPath}/partials?offset=2`,
      { partialSums, grades },
      { partialSums, grades },
    ],
    ['listRecordEntries', [roundId, 0], `${roundPath}/records?after=0`, { entries }, entries],
  ])(
    '%s reads from its route',
    async (methodName, methodArguments, path, responseBody, expected) => {
      const { client, fetch } = createTestClient()
      fetch.mockResolvedValue(Response.json(responseBody))

      await expect(client[methodName](...methodArguments)).resolves.toEqual(expected)
      expect(fetch.mock.lastCall[0]).toMatchObject({
        method: 'GET',
        url: `https://api.example.org${path}`,
      })
    },
  )

  it.each([
    ['createRound', [{ round, displayName: 'Asha' }], '/rounds', roundView],
    [
      'joinRound',
      [roundId, { joinCode: '7KQ4M2XD', displayName: 'मीरा' }],
      `${roundPath}/members`,
      roundView,
    ],
    ['publishCommitment', [commitments[0]], `${roundPath}/commitments`, receipt],
    ['publishGrades', [grades[0]], `${roundPath}/grades`, receipt],
    ['publishPartialSum', [partialSums[0]], `${roundPath}/partials`, receipt],
    ['appendRecordEntry', [entries[0]], `${roundPath}/records`, receipt],
  ])('%s posts its body to its route', async (methodName, methodArguments, path, responseBody) => {
    const { client, fetch } = createTestClient()
    fetch.mockResolvedValue(Response.json(responseBody, { status: 201 }))

    await client[methodName](...methodArguments)

    const [request] = fetch.mock.lastCall
    expect(request).toMatchObject({ method: 'POST', url: `https://api.example.org${path}` })
    await expect(request.json()).resolves.toEqual(methodArguments.at(-1))
  })
})
