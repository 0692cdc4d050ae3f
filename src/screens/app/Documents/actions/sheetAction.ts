import type {ReactElement} from 'react';
import type {IconName} from '../../../../components/primitives/Icon';
import type {MenuAction} from '../../../../components/sheets/ActionMenuSheet';
import {openSheet} from '../../../../stores/useSheetStore';

/** An action that needs the server, and continues in `sheet`. */
export function createSheetAction(label: string, icon: IconName, sheet: ReactElement): MenuAction {
  return {label, icon, needsConnection: true, onPress: () => openSheet(sheet)};
}
