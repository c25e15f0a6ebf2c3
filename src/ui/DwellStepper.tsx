import type { ReactElement } from 'react';
import { MAX_DWELL_SECONDS, MIN_DWELL_SECONDS } from '../domain/page';
import { Stepper } from './Stepper';

const DWELL_STEP_SECONDS = 5;

interface DwellStepperProps {
  accessibilityLabel: string;
  dwellSeconds: number;
  onChange: (dwellSeconds: number) => void;
  onChangeEnd?: () => void;
  onValidityChange: (isValid: boolean) => void;
  onFallbackChange?: (fallbackSeconds: number | null) => void;
}

/** The message for a typed value that was refused, after the field has gone back to `dwellSeconds`. */
export function getDwellErrorMessage(dwellSeconds: number): string {
  return `Show each page for ${MIN_DWELL_SECONDS} to ${MAX_DWELL_SECONDS} seconds. It’s back to ${dwellSeconds}.`;
}

export function DwellStepper({ dwellSeconds, ...stepperProps }: DwellStepperProps): ReactElement {
  return (
    <Stepper
      {...stepperProps}
      value={dwellSeconds}
      min={MIN_DWELL_SECONDS}
      max={MAX_DWELL_SECONDS}
      step={DWELL_STEP_SECONDS}
      unit="sec"
    />
  );
}
