import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useServices } from '../services/ServicesContext';
import { IconButton } from './IconButton';

const REPEAT_INTERVAL_MS = 90;

interface StepperButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  isDisabled: boolean;
  onStep: () => void;
  /** Called once after a tap, or after the last step of a hold. */
  onStepEnd: () => void;
}

/** Steps once on a tap, and repeatedly while held. */
export function StepperButton({
  icon,
  accessibilityLabel,
  isDisabled,
  onStep,
  onStepEnd,
}: StepperButtonProps): ReactElement {
  const { clock } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  const handleStep = useEffectEvent(onStep);
  const handleStepEnd = useEffectEvent(onStepEnd);
  // A button that becomes disabled during a hold may never report the release.
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    let cancelTimer: () => void;
    function repeatStep(): void {
      handleStep();
      cancelTimer = clock.startTimer(repeatStep, REPEAT_INTERVAL_MS);
    }
    repeatStep();
    return () => {
      cancelTimer();
      handleStepEnd();
    };
  }, [clock, isHeld]);

  return (
    <IconButton
      icon={icon}
      accessibilityLabel={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => {
        onStep();
        onStepEnd();
      }}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
