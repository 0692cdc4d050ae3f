import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import TextField from '../../forms/TextField';
import ScrollContent from '../../layout/ScrollContent';
import Button from '../../primitives/Button';
import EmptyState from '../../states/EmptyState';

interface PdfPasswordFormProps {
  rejectedPassword?: string;
  onSubmit: (password: string) => void;
}

export default function PdfPasswordForm({rejectedPassword, onSubmit}: PdfPasswordFormProps): ReactElement {
  const [password, setPassword] = useState(rejectedPassword ?? '');
  return (
    <ScrollContent isForm>
      <View>
        <EmptyState
          icon="lock-outline"
          title="Password protected"
          message="Enter this document's password to read it."
        />
      </View>
      <TextField
        label="Document password"
        icon="key-outline"
        value={password}
        errorMessage={password === rejectedPassword ? 'That password is not right. Try again.' : undefined}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={() => password && onSubmit(password)}
      />
      <Button label="Open document" isDisabled={!password} onPress={() => onSubmit(password)} />
    </ScrollContent>
  );
}
