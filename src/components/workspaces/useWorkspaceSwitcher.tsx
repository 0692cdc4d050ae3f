import {useCurrentWorkspace, useJoinedWorkspaces} from '../../hooks/queries/workspaces';
import {openSheet} from '../../stores/useSheetStore';
import {selectWorkspace} from '../../stores/useWorkspaceStore';
import {formatCount} from '../../utils/text';
import type {ScreenHeaderProps} from '../layout/ScreenHeader';
import IconDisc from '../primitives/IconDisc';
import OptionPickerSheet from '../sheets/OptionPickerSheet';

/** Returns the header props that show the current workspace and open the switcher. */
export function useWorkspaceSwitcher(): Pick<ScreenHeaderProps, 'subtitle' | 'subtitleAction'> {
  const workspaces = useJoinedWorkspaces();
  const currentWorkspace = useCurrentWorkspace();
  if (!currentWorkspace) {
    return {};
  }
  const options = workspaces.map(({id, name, memberIds}) => ({
    value: id,
    label: name,
    caption: formatCount(memberIds.length, 'member'),
    leading: <IconDisc icon="account-group-outline" />,
  }));
  return {
    subtitle: currentWorkspace.name,
    subtitleAction: {
      label: 'Switch workspace',
      onPress: () =>
        openSheet(
          <OptionPickerSheet
            title="Switch workspace"
            options={options}
            value={currentWorkspace.id}
            onPick={selectWorkspace}
          />,
        ),
    },
  };
}
