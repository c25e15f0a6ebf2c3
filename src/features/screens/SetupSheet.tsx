import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PublishSheet } from '../publish/PublishSheet';
import { AddByAddressSheet } from './AddByAddressSheet';
import { AssignMenuSheet } from './AssignMenuSheet';
import { NameTvSheet } from './NameTvSheet';

/** The steps of setting up a TV, in order. */
export type SetupStep =
  | { kind: 'address' }
  | { kind: 'name' | 'menu'; screenId: string }
  | { kind: 'publish'; screenId: string; menuId: string };

interface SetupSheetProps {
  step: SetupStep;
  onStepChange: (step: SetupStep | null) => void;
}

export function SetupSheet({ step, onStepChange }: SetupSheetProps): ReactElement {
  const navigation = useNavigation();
  const closeStep = (): void => onStepChange(null);
  switch (step.kind) {
    case 'address':
      return (
        <AddByAddressSheet
          onAdded={screenId => onStepChange({ kind: 'name', screenId })}
          onAlreadySaved={screenId => navigation.navigate('ScreenDetail', { screenId })}
          onClose={closeStep}
        />
      );
    case 'name':
      return (
        <NameTvSheet
          screenId={step.screenId}
          onChooseMenu={() => onStepChange({ kind: 'menu', screenId: step.screenId })}
          onClose={closeStep}
        />
      );
    case 'menu':
      return (
        <AssignMenuSheet
          screenId={step.screenId}
          onPublish={menuId => onStepChange({ kind: 'publish', screenId: step.screenId, menuId })}
          onClose={closeStep}
        />
      );
    case 'publish':
      return (
        <PublishSheet menuId={step.menuId} screenId={step.screenId} autoStart="menu" onClose={closeStep} />
      );
  }
}
