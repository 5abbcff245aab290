import { createTestServices } from '@test/services'
import { render, screen } from '@testing-library/react-native'
import { Dimensions, StyleSheet } from 'react-native'
import { ServicesProvider } from '@/shared/services'
import { AmountText } from './amount-text'

function renderAtLargeText(text) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } })
  render(
    <ServicesProvider services={createTestServices({ fontScale: 2 })}>
      <AmountText testID="amount">{text}</AmountText>
    </ServicesProvider>,
  )
  return StyleSheet.flatten(screen.getByTestId('amount').props.style)
}

describe('AmountText', () => {
  it.each(['$25,800.00', '$3,760.00 short over 12 months'])('keeps the font size of %s', (text) => {
    expect(renderAtLargeText(text).fontSize).toBe(32)
  })

  it.each([
    '$20,409,999,999,979.59',
    '$20,409,999,999,979.59 short over 60 months',
    '20\u202f409\u202f999\u202f999\u202f979,59\u00a0€',
  ])('shrinks %s', (text) => {
    expect(renderAtLargeText(text).fontSize).toBeLessThan(22)
  })
})
