import type { ReactElement, ReactNode } from 'react';
import { BottomSheet } from './BottomSheet';
import { Button, type ButtonProps } from './Button';
import { Message } from './Message';
import { useSheet } from './useSheet';

type DialogAction = Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'icon'>;

interface DialogProps {
  picture?: ReactNode;
  title: string;
  message: ReactNode;
  /** Each action's `onPress` runs after the dialog has closed. */
  action?: DialogAction;
  secondaryAction?: DialogAction;
  cancelLabel: string;
  onClose: () => void;
}

export function Dialog({
  picture,
  title,
  message,
  action,
  secondaryAction,
  cancelLabel,
  onClose,
}: DialogProps): ReactElement {
  const { sheetRef, closeSheet } = useSheet();
  const footer = (
    <>
      {action && <Button {...action} onPress={() => closeSheet(action.onPress)} />}
      {secondaryAction && (
        <Button
          variant="secondary"
          {...secondaryAction}
          onPress={() => closeSheet(secondaryAction.onPress)}
        />
      )}
      <Button variant={action ? 'plain' : 'primary'} label={cancelLabel} onPress={closeSheet} />
    </>
  );
  return (
    <BottomSheet ref={sheetRef} title={title} hasHeader={false} footer={footer} onClose={onClose}>
      <Message picture={picture} title={title} message={message} />
    </BottomSheet>
  );
}
