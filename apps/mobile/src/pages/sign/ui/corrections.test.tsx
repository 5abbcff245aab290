import { AGREEMENT, buildSigningRound, CORRECTION } from '@test/record-fixtures'
import { pressButton } from '@test/render-app'
import { renderRecordRoute } from '@test/render-record-route'
import { screen } from '@testing-library/react-native'

function buildRoundWithCorrections(correctionCount: number) {
  const corrections = Array.from({ length: correctionCount }, (_, index) => [
    'Carla',
    { ...CORRECTION, text: `Change ${index + 1}` },
  ])
  return buildSigningRound([AGREEMENT, ...corrections])
}

function listVisibleNumbers() {
  return screen.getAllByText(/^Change \d+$/).map(({ props }) => Number(props.children.slice(7)))
}

describe('Sign: many corrections', () => {
  it('starts with the latest ten, oldest first', async () => {
    await renderRecordRoute('sign', buildRoundWithCorrections(13))

    expect(listVisibleNumbers()).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 12, 13])
  })

  it('adds the earlier ones a page at a time', async () => {
    await renderRecordRoute('sign', buildRoundWithCorrections(23))

    await pressButton('Show earlier corrections (13)')
    await pressButton('Show earlier corrections (3)')

    expect(listVisibleNumbers()).toHaveLength(23)
    expect(screen.queryByRole('button', { name: /Show earlier/ })).toBeNull()
  })

  it('hides none when more arrive', async () => {
    const { updateRound } = await renderRecordRoute('sign', buildRoundWithCorrections(10))

    await updateRound(buildRoundWithCorrections(25))

    expect(listVisibleNumbers()).toHaveLength(25)
  })
})
