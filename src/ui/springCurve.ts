import { SPRING } from './tokens';

const SAMPLE_COUNT = 24;

/** The spring counts as settled once its amplitude is below this share of the distance. */
const SETTLED_AMPLITUDE = 0.001;

// `SPRING` is underdamped. Both values are per millisecond.
const DECAY_RATE = SPRING.damping / (2 * SPRING.mass) / 1000;
const ANGULAR_FREQUENCY = Math.sqrt(SPRING.stiffness / SPRING.mass / 1000 ** 2 - DECAY_RATE ** 2);

export const SPRING_DURATION_MS = Math.round(-Math.log(SETTLED_AMPLITUDE) / DECAY_RATE);

function getSpringProgress(timeMs: number): number {
  const angle = ANGULAR_FREQUENCY * timeMs;
  const oscillation = Math.cos(angle) + (DECAY_RATE / ANGULAR_FREQUENCY) * Math.sin(angle);
  return 1 - Math.exp(-DECAY_RATE * timeMs) * oscillation;
}

/** The progress of `SPRING` from rest, from 0 to 1, at equal intervals over `SPRING_DURATION_MS`. */
export const SPRING_CURVE = [
  ...Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    getSpringProgress((index / SAMPLE_COUNT) * SPRING_DURATION_MS),
  ),
  1,
];
