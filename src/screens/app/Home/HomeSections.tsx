import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Home} from '../../../api/generated';
import PinnedWidgets from '../../../components/dashboards/PinnedWidgets';
import Card from '../../../components/primitives/Card';
import NoWorkspaceState from '../../../components/workspaces/NoWorkspaceState';
import {useDueTasks} from '../../../hooks/queries/home';
import {useWorkspaces} from '../../../hooks/queries/workspaces';
import {useIsTablet} from '../../../hooks/useIsTablet';
import CountStrip from './CountStrip';
import DueTasksSection from './DueTasksSection';
import FirstStepsCard from './FirstStepsCard';
import NextEventSection from './NextEventSection';
import {useFirstSteps} from './useFirstSteps';

interface HomeSectionsProps {
  home: Home;
}

export default function HomeSections({home}: HomeSectionsProps): ReactElement {
  const isTablet = useIsTablet();
  const dueTasks = useDueTasks(home);
  const firstSteps = useFirstSteps(home);
  const hasWorkspace = useWorkspaces().data?.some(workspace => workspace.isMember) ?? true;
  const firstStepsCard = firstSteps && <FirstStepsCard steps={firstSteps} />;

  return (
    <View className={isTablet ? 'flex-row items-start gap-3' : 'gap-3'}>
      <View className={isTablet ? 'flex-1 gap-3' : 'gap-3'}>
        {!isTablet && firstStepsCard}
        <CountStrip home={home} dueTasks={dueTasks} />
        <PinnedWidgets />
      </View>
      <View className={isTablet ? 'w-2/5 min-w-[360px] gap-3' : 'gap-3'}>
        {isTablet && firstStepsCard}
        {hasWorkspace && (
          <View>
            <DueTasksSection dueTasks={dueTasks} />
            <NextEventSection home={home} />
          </View>
        )}
        {!hasWorkspace && !firstSteps && (
          <Card>
            <NoWorkspaceState />
          </Card>
        )}
      </View>
    </View>
  );
}
