import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { createTestServices } from '@test/services'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { ServicesProvider } from '@/shared/services'
import { AndroidDatePicker } from './android-date-picker'
import { IosDatePicker } from './ios-date-picker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

const INITIAL_DATE = new Date('2027-01-15T18:00:00.000Z')
const PICKED_DATE = new Date('2027-01-20T18:00:00.000Z')
const PICKED_DATE_TIME = new Date('2027-01-20T09:30:00.000Z')

function renderPicker(DatePicker, mode) {
  const services = createTestServices()
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() }
  const createElement = () => (
    <ServicesProvider services={services}>
      <DatePicker mode={mode} title="Deadline" initialDate={new Date(INITIAL_DATE)} {...handlers} />
    </ServicesProvider>
  )
  render(createElement())
  return { ...handlers, rerenderPicker: () => screen.rerender(createElement()) }
}

describe('AndroidDatePicker', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0]

  beforeEach(() => jest.clearAllMocks())

  it('confirms a date after one dialog', () => {
    const { onConfirm } = renderPicker(AndroidDatePicker, 'date')

    getOpenDialog().onValueChange({}, PICKED_DATE)

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE)
  })

  it('asks for the time on the picked date before it confirms a datetime', () => {
    const { onConfirm } = renderPicker(AndroidDatePicker, 'datetime')

    getOpenDialog().onValueChange({}, PICKED_DATE)
    getOpenDialog().onValueChange({}, PICKED_DATE_TIME)

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE })
    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME]])
  })

  it('cancels when the time dialog is dismissed', () => {
    const { onCancel } = renderPicker(AndroidDatePicker, 'datetime')

    getOpenDialog().onValueChange({}, PICKED_DATE)
    getOpenDialog().onDismiss()

    expect(onCancel).toHaveBeenCalledTimes(1)
  })

  it('does not reopen its dialog when it renders again', () => {
    renderPicker(AndroidDatePicker, 'datetime').rerenderPicker()

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })

  it('closes its dialogs when it unmounts', () => {
    renderPicker(AndroidDatePicker, 'datetime')

    screen.unmount()

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date'], ['time']])
  })
})

describe('IosDatePicker', () => {
  it('confirms the selected value only on Done', () => {
    const { onConfirm } = renderPicker(IosDatePicker, 'datetime')

    fireEvent(screen.getByTestId('date-picker-input'), 'valueChange', {}, PICKED_DATE)
    fireEvent(screen.getByTestId('date-picker-input'), 'valueChange', {}, PICKED_DATE_TIME)
    fireEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME]])
  })

  it('cancels on Cancel', () => {
    const { onCancel } = renderPicker(IosDatePicker, 'date')

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))

    expect(onCancel).toHaveBeenCalledTimes(1)
  })
})
