import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {OrganisationCounts} from '../../../api/generated';
import Card from '../../../components/primitives/Card';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import Text from '../../../components/primitives/Text';
import type {QueryState} from '../../../components/states/queryData';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useIsOnline} from '../../../hooks/useIsOnline';
import CountRow from './CountRow';

interface OrganisationSummaryCardProps {
  countsQuery: QueryState<OrganisationCounts>;
}

export default function OrganisationSummaryCard({countsQuery}: OrganisationSummaryCardProps): ReactElement {
  const {data: counts, error, refetch} = countsQuery;
  const navigation = useNavigation();
  const {name, domain} = useCurrentUser().organisation;
  const isOnline = useIsOnline();
  const settingsLink = {label: 'Organisation settings', onPress: () => navigation.navigate('OrganisationSettings')};
  return (
    <Card className="gap-3" link={isOnline ? settingsLink : undefined}>
      <View className="flex-row items-center gap-3">
        <IconDisc icon="domain" size={48} isSquare />
        <View className="flex-1">
          <Text variant="sectionTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption">{domain}</Text>
        </View>
      </View>
      {error && !counts && isOnline ? (
        <View className="rounded-xl bg-surface-muted">
          <ListRow title="The figures could not be loaded" link={{label: 'Retry', onPress: refetch}} />
        </View>
      ) : (
        <CountRow
          counts={[
            {singular: 'Person', plural: 'People', count: counts?.activeUserCount},
            {singular: 'Has signed in', plural: 'Have signed in', count: counts?.signedInUserCount},
            {singular: 'Device', plural: 'Devices', count: counts?.activeDeviceCount},
          ]}
        />
      )}
    </Card>
  );
}
