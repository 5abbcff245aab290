export function createOption(overrides = {}) {
  return {
    id: 'option',
    name: 'Option',
    upfront: 0,
    monthly: 0,
    travelMonthly: 0,
    foodStayMonthly: 0,
    presenceDays: 0,
    lostEarningsPerDay: 0,
    roomNeeded: false,
    position: 0,
    ...overrides,
  }
}
