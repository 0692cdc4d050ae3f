import type {ReactElement} from 'react';
import Button, {type ButtonProps} from '../../../components/primitives/Button';
import {useCloseSheet} from '../../../hooks/useCloseSheet';

/** A sheet's footer: Cancel, and the main button. */
export default function SheetButtons(mainButtonProps: ButtonProps): ReactElement {
  return (
    <>
      <Button className="flex-1" variant="secondary" label="Cancel" onPress={useCloseSheet()} />
      <Button className="flex-1" {...mainButtonProps} />
    </>
  );
}
