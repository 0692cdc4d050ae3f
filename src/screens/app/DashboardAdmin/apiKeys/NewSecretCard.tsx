import type {ReactElement} from 'react';
import {getServerUrl} from '../../../../api/client';
import type {CreatedApiKey} from '../../../../api/generated';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import Card from '../../../../components/primitives/Card';
import Notice from '../../../../components/primitives/Notice';
import Text from '../../../../components/primitives/Text';
import {useCopyText} from '../../../../hooks/useCopyText';

interface NewSecretCardProps {
  apiKey: CreatedApiKey;
  onDone: () => void;
}

export default function NewSecretCard({apiKey, onDone}: NewSecretCardProps): ReactElement {
  const copyText = useCopyText();

  return (
    <ScrollContent isForm>
      <Card className="gap-3">
        <Text role="heading" variant="cardTitle">
          {apiKey.name}
        </Text>
        <Notice tone="warning" icon="eye-off-outline" message="Copy the key now. It will not be shown again." />
        <Text selectable className="rounded-xl bg-surface-muted p-3 font-semibold">
          {apiKey.secret}
        </Text>
        <Button icon="content-copy" label="Copy key" onPress={() => copyText(apiKey.secret)} />
        <Text
          selectable
          variant="caption">{`The other system sends its values to ${getServerUrl()}/metrics/points with this key.`}</Text>
      </Card>
      <Button variant="secondary" label="Done" onPress={onDone} />
    </ScrollContent>
  );
}
