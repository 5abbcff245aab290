import { expect } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { getScreen } from '../support/device'

const LIST_SCREEN_PATHS = { 'screen-decisions': '/', 'screen-records': '/records' }

const ITEM_SCREEN_PATHS = {
  'screen-decision-editor': '/decision/unknown',
  'screen-option-editor': '/decision/unknown/option/new',
  'screen-cost-breakdown': '/decision/unknown/costs',
  'screen-open-round': '/decision/unknown/open',
  'screen-invitation': '/round/unknown/invitation',
  'screen-declare': '/round/unknown/declare',
  'screen-round-status': '/round/unknown',
  'screen-result': '/round/unknown/result',
  'screen-sign': '/round/unknown/sign',
  'screen-record': '/round/unknown/record',
  'screen-correction': '/round/unknown/correction',
}

for (const [testID, path] of Object.entries({ ...LIST_SCREEN_PATHS, ...ITEM_SCREEN_PATHS })) {
  captureState(testID, 'loading', async ({ openDevice }) => {
    const page = await openDevice({ path, config: { storageFault: 'reads_hang' } })
    await expect(getScreen(page, testID).getByTestId('loading-state')).toBeVisible()
    return page
  })

  captureState(testID, 'failure', async ({ openDevice }) => {
    const page = await openDevice({ path, config: { storageFault: 'reads_fail' } })
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible()
    return page
  })
}

for (const [testID, path] of Object.entries(ITEM_SCREEN_PATHS)) {
  captureState(testID, 'not-found', async ({ openDevice }) => {
    const page = await openDevice({ path })
    await expect(page.getByText('Not on this phone')).toBeVisible()
    return page
  })
}
