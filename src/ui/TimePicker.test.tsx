import WheelPicker from '@quidone/react-native-wheel-picker';
import { act, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { createFakeServices, DEVICE_LOCALE } from '../../test/fakes/fakeServices';
import { performAccessibilityAction } from '../../test/pressControl';
import { renderPrimitive } from '../../test/renderPrimitive';
import { TimePicker } from './TimePicker';

function renderPicker(initialTime, is24HourClock) {
  const onChange = jest.fn();
  function ControlledPicker() {
    const [time, setTime] = useState(initialTime);
    return (
      <TimePicker accessibilityLabel="Opens" time={time} onChange={onChange.mockImplementation(setTime)} />
    );
  }
  const services = createFakeServices();
  services.localization.getDeviceLocale = () => ({ ...DEVICE_LOCALE, is24HourClock });
  renderPrimitive(<ControlledPicker />, services);
  return onChange;
}

const getWheel = unit => screen.getByRole('adjustable', { name: `Opens ${unit}` });
const getListProps = unit => within(getWheel(unit)).UNSAFE_getByType(WheelPicker).props;

function scrollWheel(unit, rowCount) {
  const { data, value, onValueChanged } = getListProps(unit);
  act(() => onValueChanged({ item: data[value + rowCount], index: value + rowCount }));
}

function adjustWheel(unit, direction) {
  performAccessibilityAction(getWheel(unit), direction > 0 ? 'increment' : 'decrement');
}

describe.each([
  ['scrolling', scrollWheel],
  ['a screen reader', adjustWheel],
])('%s', (_name, stepWheel) => {
  test.each([
    ['minute', '09:59', 1, '09:00'],
    ['minute', '09:00', -1, '09:59'],
    ['hour', '23:30', 1, '00:30'],
    ['hour', '00:30', -1, '23:30'],
  ])('wraps the %s of %s by %i to %s', (unit, time, direction, expectedTime) => {
    const onChange = renderPicker(time, true);

    stepWheel(unit, direction);

    expect(onChange).toHaveBeenLastCalledWith(expectedTime);
  });

  test.each([
    ['11:30', 1, '12:30'],
    ['23:30', 1, '00:30'],
    ['00:30', -1, '23:30'],
  ])(
    'on a 12-hour clock switches am and pm as the hour of %s passes 12 by %i',
    (time, direction, expectedTime) => {
      const onChange = renderPicker(time, false);

      stepWheel('hour', direction);

      expect(onChange).toHaveBeenLastCalledWith(expectedTime);
    },
  );
});

test('a wheel that has wrapped stays on the row where it stopped', () => {
  renderPicker('09:59', true);
  const initialRowIndex = getListProps('minute').value;

  scrollWheel('minute', 1);

  expect(getListProps('minute').value).toBe(initialRowIndex + 1);
});

test('the am or pm wheel does not wrap', () => {
  const onChange = renderPicker('21:00', false);

  adjustWheel('am or pm', 1);

  expect(onChange).not.toHaveBeenCalled();
});
