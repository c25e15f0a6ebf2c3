import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderPrimitive } from '../../test/renderPrimitive';
import { Stepper } from './Stepper';

function renderStepper(initialValue) {
  const handlers = { onChangeEnd: jest.fn(), onValidityChange: jest.fn() };
  function ControlledStepper() {
    const [value, setValue] = useState(initialValue);
    const range = { min: 5, max: 300, step: 5 };
    return (
      <Stepper
        accessibilityLabel="Show for"
        unit="sec"
        value={value}
        onChange={setValue}
        {...range}
        {...handlers}
      />
    );
  }
  return { ...handlers, services: renderPrimitive(<ControlledStepper />) };
}

const getInput = () => screen.getByLabelText('Show for');

function typeValue(...texts) {
  fireEvent(getInput(), 'focus');
  texts.forEach(text => fireEvent.changeText(getInput(), text));
  fireEvent(getInput(), 'blur');
}

test.each([
  ['Increase', '20 sec'],
  ['Decrease', '15 sec'],
])('%s moves 17 to the next multiple of the step', (action, expectedText) => {
  renderStepper(17);

  fireEvent.press(screen.getByRole('button', { name: `${action} Show for` }));

  expect(getInput()).toHaveDisplayValue(expectedText);
});

describe('holding a button', () => {
  async function holdIncreaseButton() {
    const { services, onChangeEnd } = renderStepper(285);
    fireEvent(screen.getByRole('button', { name: 'Increase Show for' }), 'longPress');
    for (let repeat = 0; repeat < 5; repeat++) await act(() => services.clock.advanceTime(90));
    return onChangeEnd;
  }

  test('repeats up to the limit', async () => {
    await holdIncreaseButton();

    expect(getInput()).toHaveDisplayValue('300 sec');
  });

  test('ends the change once', async () => {
    const onChangeEnd = await holdIncreaseButton();

    expect(onChangeEnd).toHaveBeenCalledTimes(1);
  });
});

test('a typed value in range is applied', () => {
  renderStepper(15);

  typeValue('4', '42');

  expect(getInput()).toHaveDisplayValue('42 sec');
});

test('a typed value out of range restores the value on focus, not a valid prefix', () => {
  const { onValidityChange } = renderStepper(15);

  typeValue('9', '99', '999');

  expect(getInput()).toHaveDisplayValue('15 sec');
  expect(onValidityChange).toHaveBeenLastCalledWith(false);
});

test('the digits are selected on focus, so that typing replaces them', () => {
  renderStepper(15);

  fireEvent(getInput(), 'focus');

  expect(getInput()).toHaveProp('selection', { start: 0, end: 2 });
});

test('the first keystroke releases the selection', () => {
  renderStepper(15);
  fireEvent(getInput(), 'focus');

  fireEvent.changeText(getInput(), '8');

  expect(getInput()).not.toHaveProp('selection');
});
