import {useNavigation} from '@react-navigation/native';
import type {Home} from '../../../api/generated';
import type {IconName} from '../../../components/primitives/Icon';
import {useCurrentWorkspace} from '../../../hooks/queries/workspaces';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {useFirstStepsStore} from '../../../stores/useFirstStepsStore';

export interface FirstStep {
  icon: IconName;
  title: string;
  caption: string;
  isDone: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Returns undefined unless the user is an administrator with a step left to do. */
export function useFirstSteps({firstSteps}: Home): FirstStep[] | undefined {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const workspace = useCurrentWorkspace();
  const {canAdminister} = useCurrentUser().capabilities;
  const isDismissed = useFirstStepsStore(state => state.isDismissed);
  if (!firstSteps || !canAdminister || isDismissed || Object.values(firstSteps).every(Boolean)) {
    return undefined;
  }

  const workspaceRequirement = !workspace && {
    isDisabled: true,
    caption: firstSteps.hasWorkspace ? 'Join a workspace first' : 'Create a workspace first',
  };
  return [
    {
      icon: 'account-group-outline',
      title: 'Create a workspace',
      caption: "For a team's files, channels and tasks",
      isDone: firstSteps.hasWorkspace,
      onPress: () => navigation.navigate('NewWorkspace'),
    },
    {
      icon: 'account-plus-outline',
      title: 'Invite your colleagues',
      caption: 'One at a time, or from a CSV file',
      isDone: firstSteps.hasColleague,
      onPress: () => navigation.navigate('AdminUsers'),
    },
    {
      icon: 'file-upload-outline',
      title: 'Upload your first document',
      caption: 'Your team can read it anywhere, offline too',
      isDone: firstSteps.hasDocument,
      onPress: () => openTab('Documents'),
      ...workspaceRequirement,
    },
    {
      icon: 'pound',
      title: 'Start a channel',
      caption: 'One conversation for a project or a team',
      isDone: firstSteps.hasChannel,
      onPress: () => navigation.navigate('NewChannel'),
      ...workspaceRequirement,
    },
    {
      icon: 'chart-box-outline',
      title: 'Build a dashboard',
      caption: "Your company's figures as live charts",
      isDone: firstSteps.hasDashboard,
      onPress: () => navigation.navigate('DashboardEditor', {}),
    },
  ];
}
