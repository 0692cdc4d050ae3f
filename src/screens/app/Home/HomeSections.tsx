import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Home} from '../../../api/generated';
import PinnedWidgets from '../../../components/dashboards/PinnedWidgets';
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

  function renderSections(): ReactElement {
    if (!hasWorkspace) {
      return (
        <>
          <PinnedWidgets />
          {!firstSteps && <NoWorkspaceState />}
        </>
      );
    }
    return (
      <View className={isTablet ? 'flex-row gap-3' : 'gap-3'}>
        <PinnedWidgets className={isTablet ? 'flex-[3]' : undefined} />
        {/* The touch area of a card's link tab is already the gap below it. */}
        <View className={isTablet ? 'min-w-[360px] flex-[2]' : undefined}>
          <DueTasksSection dueTasks={dueTasks} />
          <NextEventSection home={home} />
        </View>
      </View>
    );
  }

  return (
    <>
      {firstSteps && <FirstStepsCard steps={firstSteps} />}
      <CountStrip home={home} dueTasks={dueTasks} />
      {renderSections()}
    </>
  );
}
