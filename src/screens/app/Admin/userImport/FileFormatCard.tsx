import type {ReactElement} from 'react';
import {View} from 'react-native';
import Card from '../../../../components/primitives/Card';
import Text from '../../../../components/primitives/Text';

const EXAMPLE_COLUMNS = [
  {heading: 'Name', cells: ['Ada Okafor', 'Li Wei']},
  {heading: 'Email', cells: ['ada@example.com', 'li@example.com']},
  {heading: 'Role', cells: ['Manager', 'Member']},
];

export default function FileFormatCard(): ReactElement {
  return (
    <Card className="gap-3">
      <Text role="heading" variant="cardTitle">
        One row for each person
      </Text>
      <View className="flex-row flex-wrap overflow-hidden rounded-lg border border-divider">
        {EXAMPLE_COLUMNS.map(({heading, cells}) => (
          <View key={heading} accessible className="grow">
            <Text variant="caption" numberOfLines={1} className="bg-surface-muted p-2 font-bold text-foreground">
              {heading}
            </Text>
            {cells.map(cell => (
              <View key={cell} className="border-t border-divider p-2">
                <Text variant="caption" numberOfLines={1}>
                  {cell}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
      <Text>
        Save your spreadsheet as “CSV UTF-8”. Without a role, a person becomes a member. Other columns are ignored, and
        people who are already here stay as they are.
      </Text>
      <Text className="text-foreground-muted">You see who will be added before anything changes.</Text>
    </Card>
  );
}
