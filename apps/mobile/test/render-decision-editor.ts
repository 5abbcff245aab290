import { createServicesWithDraft } from './fixtures'
import { renderApp } from './render-app'

export async function renderDecisionEditor(overrides = {}) {
  const { services, draftId } = await createServicesWithDraft(overrides)
  await renderApp(`/decision/${draftId}`, services)
  return {
    client: services.client,
    pathname: `/decision/${draftId}`,
    readDraft: () => services.client.getDraft(draftId),
    failWrites: () =>
      jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL')),
  }
}
