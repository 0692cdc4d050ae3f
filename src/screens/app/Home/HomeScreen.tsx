import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {RefreshControl, ScrollView, View} from 'react-native';
import {ROLE_LABELS} from '../../../api/labels';
import TabScreenLayout from '../../../components/layout/TabScreenLayout';
import QueryView from '../../../components/states/QueryView';
import {useWorkspaceSwitcher} from '../../../components/workspaces/useWorkspaceSwitcher';
import {useLastUpdatedNote, usePinnedWidgets} from '../../../hooks/queries/dashboards';
import {useHome} from '../../../hooks/queries/home';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {usePullToRefresh} from '../../../hooks/usePullToRefresh';
import {getFirstName, joinCaption} from '../../../utils/text';
import HomeSections from './HomeSections';
import HomeSkeleton from './HomeSkeleton';
import UnsentChangesNotice from './UnsentChangesNotice';

export default function HomeScreen(): ReactElement {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const homeQuery = useHome();
  const {subtitle, subtitleAction} = useWorkspaceSwitcher();
  const offlineNote = useLastUpdatedNote(usePinnedWidgets().data);
  const refreshProps = usePullToRefresh(() => queryClient.refetchQueries({type: 'active'}));

  return (
    <TabScreenLayout
      title={`Hi ${getFirstName(user.name)}`}
      subtitle={joinCaption(ROLE_LABELS[user.role], subtitle)}
      subtitleAction={subtitleAction}
      offlineNote={offlineNote}>
      <ScrollView contentContainerStyle={{flexGrow: 1}} refreshControl={<RefreshControl {...refreshProps} />}>
        <View className="grow gap-3 p-3">
          <UnsentChangesNotice />
          <QueryView query={homeQuery} skeleton={<HomeSkeleton />}>
            {home => <HomeSections home={home} />}
          </QueryView>
        </View>
      </ScrollView>
    </TabScreenLayout>
  );
}
