import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import {RECONNECT_NOTE} from '../../../../hooks/useIsOnline';
import {usePickedFile} from '../../../../hooks/usePickedFile';
import FileFormatCard from './FileFormatCard';
import UserImportReview from './UserImportReview';

export default function UserImportScreen(): ReactElement {
  const {file, pickFile} = usePickedFile();
  return (
    <ScreenLayout title="Import people" offlineNote={RECONNECT_NOTE}>
      <ScrollContent isForm>
        {file ? (
          <UserImportReview key={file.path} file={file} onChangeFile={pickFile} />
        ) : (
          <>
            <FileFormatCard />
            <Button label="Choose a CSV file" icon="file-upload-outline" needsConnection onPress={pickFile} />
          </>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
