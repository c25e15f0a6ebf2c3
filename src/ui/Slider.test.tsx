import { screen } from '@testing-library/react-native';
import { performAccessibilityAction } from '../../test/pressControl';
import { renderPrimitive } from '../../test/renderPrimitive';
import { Slider } from './Slider';

function adjustSlider(value, actionName) {
  const handlers = { onChange: jest.fn(), onChangeEnd: jest.fn() };
  renderPrimitive(<Slider label="Text size" value={value} min={80} max={160} step={5} {...handlers} />);
  const slider = screen.getByRole('adjustable', { name: 'Text size' });
  performAccessibilityAction(slider, actionName);
  return handlers;
}

test.each([
  [100, 'increment', 105],
  [100, 'decrement', 95],
  [160, 'increment', 160],
  [80, 'decrement', 80],
])('at %i, a screen reader’s %s gives %i', (value, actionName, expectedValue) => {
  expect(adjustSlider(value, actionName).onChange).toHaveBeenCalledWith(expectedValue);
});

test('each screen reader step ends the change', () => {
  expect(adjustSlider(100, 'increment').onChangeEnd).toHaveBeenCalledTimes(1);
});
