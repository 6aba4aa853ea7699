import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { PeriodStepper } from '.'

test('a second step goes on from the first, before the screen has heard of it', async () => {
  const onChange = jest.fn()
  const stepper = (value) => (
    <PeriodStepper label="Month" value={value} onChange={onChange} />
  )
  const stepOn = () =>
    fireEvent.press(screen.getByLabelText(/Next month|Sonraki ay/))
  render(stepper('2027-01'))
  // The icons' font loads.
  await act(async () => {})
  stepOn()
  stepOn()
  // Once the screen has caught up, its own changes count again.
  screen.rerender(stepper('2027-03'))
  screen.rerender(stepper('2026-06'))
  stepOn()
  expect(onChange.mock.calls.flat()).toEqual(['2027-02', '2027-03', '2026-07'])
})
