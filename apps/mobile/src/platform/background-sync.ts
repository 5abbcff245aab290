import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { reconcileReminders } from '@/features/reminders'
import type { AppServices } from '@/shared/services'

const TASK_NAME = 'sync-rounds'
const MINIMUM_INTERVAL_MINUTES = 60

/**
 * Must run while the entry module loads, because the system starts the task without the UI.
 * `services` must be the UI's too, since one storage allows only one client.
 */
export function registerBackgroundSync(services: AppServices): Promise<void> {
  defineTask(TASK_NAME, () => runBackgroundSync(services))
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
}

/** A sync also sends the outbox, and reveals where no consent is needed. */
async function runBackgroundSync(services: AppServices): Promise<BackgroundTaskResult> {
  await services.client.syncAllRounds()
  await reconcileReminders(services)

  const { isOffline, failure } = services.client.getSyncStatus()
  return isOffline || failure ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success
}
