import { buildRound, createServicesWithRound, ROUND_ID } from '@test/fixtures'
import { updateSettings } from '@/entities/settings'
import { reconcileReminders } from './reconcile-reminders'

/** Services with an unanswered round, whose first reminder is on January 14 at 18:00. */
function createSchedulingServices() {
  const services = createServicesWithRound(buildRound())
  const schedule = new Map()
  const { listScheduledIds, scheduleNotification, cancelNotification } = services.notifications
  listScheduledIds.mockImplementation(async () => [...schedule.keys()])
  scheduleNotification.mockImplementation(async (request) => schedule.set(request.id, request))
  cancelNotification.mockImplementation(async (id) => schedule.delete(id))
  return { services, schedule }
}

function setServerTime(services, time) {
  jest.spyOn(services.client, 'getServerTime').mockReturnValue(Date.parse(time))
}

describe('reconcileReminders', () => {
  it('schedules fixed text, with a delay from the server time', async () => {
    const { services, schedule } = createSchedulingServices()
    setServerTime(services, '2027-01-14T17:50:00.000Z')

    await reconcileReminders(services)

    expect([...schedule.values()][0]).toMatchObject({
      title: 'Answers close soon',
      body: 'There is still time to give yours. It takes a few minutes.',
      delaySeconds: 600,
      roundId: ROUND_ID,
    })
  })

  it('schedules each reminder once when calls overlap', async () => {
    const { services } = createSchedulingServices()

    await Promise.all([reconcileReminders(services), reconcileReminders(services)])

    expect(services.notifications.scheduleNotification).toHaveBeenCalledTimes(3)
    expect(services.notifications.cancelNotification).not.toHaveBeenCalled()
  })

  it('does not repeat a delivered reminder', async () => {
    const { services, schedule } = createSchedulingServices()
    await reconcileReminders(services)
    schedule.delete([...schedule.keys()][0])
    setServerTime(services, '2027-01-14T18:00:01.000Z')

    await reconcileReminders(services)

    expect(schedule.size).toBe(2)
  })

  it('keeps an overdue reminder that the system has not delivered yet', async () => {
    const { services, schedule } = createSchedulingServices()
    await reconcileReminders(services)
    setServerTime(services, '2027-01-14T18:20:00.000Z')

    await reconcileReminders(services)

    expect(schedule.size).toBe(3)
  })

  it('cancels the reminders to answer once the member has committed', async () => {
    const { services, schedule } = createSchedulingServices()
    await reconcileReminders(services)
    createServicesWithRound(buildRound({ answerStatus: 'committed' }), null, services)

    await reconcileReminders(services)

    const titles = [...schedule.values()].map(({ title }) => title)
    expect(titles).toContain('Answers have closed')
    expect(titles).not.toContain('Answers close soon')
  })

  it.each([
    ['reminders are off', ({ storage }) => updateSettings(storage, { areRemindersEnabled: false })],
    [
      'the permission is revoked',
      ({ notifications }) => notifications.getPermission.mockResolvedValue('denied'),
    ],
    [
      'the round is deleted',
      ({ client }) => client.listDecisions.mockResolvedValue({ rounds: [] }),
    ],
  ])('cancels every reminder once %s', async (_description, applyChange) => {
    const { services, schedule } = createSchedulingServices()
    await reconcileReminders(services)
    await applyChange(services)

    await reconcileReminders(services)

    expect(schedule.size).toBe(0)
  })

  it('keeps the schedule when the rounds cannot be read', async () => {
    const { services, schedule } = createSchedulingServices()
    await reconcileReminders(services)
    services.client.listDecisions.mockRejectedValue(new Error('Read failed'))

    await expect(reconcileReminders(services)).rejects.toThrow('Read failed')

    expect(schedule.size).toBe(3)
  })
})
