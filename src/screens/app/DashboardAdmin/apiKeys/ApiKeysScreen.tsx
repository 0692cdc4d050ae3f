import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import FloatingButton from '../../../../components/primitives/FloatingButton';
import TextPromptSheet from '../../../../components/sheets/TextPromptSheet';
import EmptyState from '../../../../components/states/EmptyState';
import QueryList from '../../../../components/states/QueryList';
import {useApiKeys, useCreateApiKey} from '../../../../hooks/queries/metrics';
import {openSheet} from '../../../../stores/useSheetStore';
import ApiKeyRow from './ApiKeyRow';
import NewSecretCard from './NewSecretCard';

export default function ApiKeysScreen(): ReactElement {
  const apiKeysQuery = useApiKeys();
  const createApiKey = useCreateApiKey();

  function openNameSheet(): void {
    openSheet(
      <TextPromptSheet
        title="New API key"
        label="Name"
        placeholder="Such as Accounting system"
        hint="The key can send values to any metric, and read nothing."
        submitLabel="Create key"
        onSubmit={createApiKey.mutateAsync}
      />,
    );
  }

  // The secret replaces the list, where a sheet could be dismissed by accident before it is copied.
  if (createApiKey.data) {
    return (
      <ScreenLayout title="API keys">
        <NewSecretCard apiKey={createApiKey.data} onDone={createApiKey.reset} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title="API keys" isNarrow>
      <QueryList
        query={apiKeysQuery}
        emptyState={
          <EmptyState
            icon="key-outline"
            title="No API keys yet"
            message="A key lets another system send values to your dashboards."
            action={{label: 'Create a key', icon: 'plus', needsConnection: true, onPress: openNameSheet}}
          />
        }
        renderItem={apiKey => <ApiKeyRow apiKey={apiKey} />}
      />
      <FloatingButton label="New API key" needsConnection onPress={openNameSheet} />
    </ScreenLayout>
  );
}
