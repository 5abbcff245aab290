import { calculateBarLayout } from './bar-layout'

describe('calculateBarLayout', () => {
  it('stacks segments in proportion, with a gap between them', () => {
    const lines = [
      { component: 'monthly', barFraction: 0.5 },
      { component: 'upfront', barFraction: 0.25 },
    ]

    expect(calculateBarLayout(lines, 200)).toEqual({
      width: 150,
      segments: [
        { component: 'monthly', x: 0, width: 98.5 },
        { component: 'upfront', x: 100, width: 50 },
      ],
    })
  })

  it('gives a segment that is narrower than the gap a positive width', () => {
    const lines = [
      { component: 'travel', barFraction: 0.001 },
      { component: 'upfront', barFraction: 0.999 },
    ]

    expect(calculateBarLayout(lines, 200).segments[0].width).toBe(1)
  })
})
