import { buildDecidedRound, createServicesWithRound } from '@test/fixtures'
import { createTestServices } from '@test/services'
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { registerBackgroundSync } from './background-sync'

jest.mock('expo-background-task')
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'))

async function runRegisteredTask(services) {
  await registerBackgroundSync(services)
  const [registeredName] = registerTaskAsync.mock.lastCall
  const runTask = new Map(defineTask.mock.calls).get(registeredName)
  return runTask()
}

describe('background sync', () => {
  it('schedules a reminder for a signature that its sync found', async () => {
    const services = createTestServices()
    jest.spyOn(services.client, 'syncAllRounds').mockImplementation(async () => {
      createServicesWithRound(buildDecidedRound({ signingStatus: 'can_sign' }), null, services)
    })

    await runRegisteredTask(services)

    expect(services.notifications.scheduleNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'An agreement is ready to sign' }),
    )
  })

  it.each([
    ['Success', { isOffline: false }],
    ['Failed', { isOffline: true }],
    ['Failed', { isOffline: false, failure: 'secure_storage_unavailable' }],
  ])('reports %s for the sync status %j', async (expectedResult, syncStatus) => {
    const services = createTestServices()
    jest.spyOn(services.client, 'getSyncStatus').mockReturnValue(syncStatus)

    expect(await runRegisteredTask(services)).toBe(BackgroundTaskResult[expectedResult])
  })
})
