import type {ReactElement} from 'react';
import Button, {type ButtonProps} from '../primitives/Button';
import {useCloseSheet} from '../../hooks/useCloseSheet';

interface SheetButtonsProps extends ButtonProps {
  cancelLabel?: string;
}

/** A sheet's footer: Cancel, and the main button. An action that has started cannot be cancelled. */
export default function SheetButtons({cancelLabel = 'Cancel', ...mainButtonProps}: SheetButtonsProps): ReactElement {
  return (
    <>
      <Button
        variant="secondary"
        label={cancelLabel}
        isDisabled={mainButtonProps.isLoading}
        onPress={useCloseSheet()}
      />
      <Button {...mainButtonProps} />
    </>
  );
}
