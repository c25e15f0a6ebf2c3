import { SPRING_CURVE, SPRING_DURATION_MS } from './springCurve';
import { SPRING } from './tokens';

const TIME_STEP_SECONDS = 0.00001;

function simulateSpring(durationSeconds) {
  let position = 0;
  let velocity = 0;
  for (let time = 0; time < durationSeconds; time += TIME_STEP_SECONDS) {
    const force = SPRING.stiffness * (1 - position) - SPRING.damping * velocity;
    velocity += (force / SPRING.mass) * TIME_STEP_SECONDS;
    position += velocity * TIME_STEP_SECONDS;
  }
  return position;
}

test('the curve follows a simulation of the default spring', () => {
  const intervalSeconds = SPRING_DURATION_MS / 1000 / (SPRING_CURVE.length - 1);

  const expectedCurve = SPRING_CURVE.map((_, index) => simulateSpring(index * intervalSeconds));

  expect(SPRING_CURVE).toEqual(expectedCurve.map(progress => expect.closeTo(progress, 2)));
});
