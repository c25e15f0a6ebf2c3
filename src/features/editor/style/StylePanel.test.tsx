import NativeSlider from '@react-native-community/slider';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/pressControl';
import { getPreviewLabel, renderEditor } from '../../../../test/renderEditor';

function dragSlider(label, percents) {
  // The labelled view is for screen readers. The native slider inside it receives the touches.
  const slider = within(screen.getByLabelText(label)).UNSAFE_getByType(NativeSlider);
  percents.forEach(percent => fireEvent(slider, 'valueChange', percent));
  fireEvent(slider, 'slidingComplete', percents.at(-1));
}

let app;

beforeEach(async () => {
  app = await renderEditor();
  await pressButton('Style');
});

test('choosing a style redraws the preview in it', async () => {
  await pressControl('radio', 'Chalk');

  expect(getPreviewLabel()).toContain('Mains in Chalk');
});

test.each([
  ['Text size', 80, { textScale: 0.8 }],
  ['Text size', 160, { textScale: 1.6 }],
  ['Glow', 0, { glow: 0 }],
  ['Glow', 100, { glow: 1 }],
])('%s at %i percent stores %j', (label, percent, expectedFields) => {
  dragSlider(label, [percent]);

  expect(app.getMenu()).toMatchObject(expectedFields);
});

test('each drag of a slider is one undo step', async () => {
  dragSlider('Text size', [105, 110, 120]);
  dragSlider('Text size', [130, 140]);

  await pressButton('Undo');

  expect(app.getMenu().textScale).toBe(1.2);
});

test('Portrait turns the board', async () => {
  await pressControl('radio', 'Portrait');

  const { width, height } = screen.getByRole('img', { name: /^Preview of/ }).props.style;
  expect(width / height).toBeCloseTo(9 / 16);
});
