import { expect } from '@playwright/test'
import { captureState } from '../support/capture-state'

captureState('screen-privacy', 'default', async ({ openDevice }) => {
  const page = await openDevice({ path: '/privacy' })
  await expect(page.getByRole('heading', { name: 'Who sees what' })).toBeVisible()
  return page
})
