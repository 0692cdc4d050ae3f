import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useNativeServices} from '../../../hooks/useAppServices';
import EmptyState from '../../states/EmptyState';
import PdfPasswordForm from './PdfPasswordForm';
import ViewerFrame from './ViewerFrame';
import type {ViewerProps} from './viewerProps';

export default function PdfViewer({path, onExpand, onUnreadable}: ViewerProps): ReactElement {
  const {PdfView} = useNativeServices();
  const [pageCount, setPageCount] = useState<number>();
  const [pageNumber, setPageNumber] = useState(1);
  const [password, setPassword] = useState<string>();
  const [isLocked, setIsLocked] = useState(false);

  function submitPassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    setIsLocked(false);
  }

  if (isLocked && onExpand) {
    return (
      <EmptyState
        icon="lock-outline"
        title="Password protected"
        action={{label: 'Enter password', onPress: onExpand}}
      />
    );
  }
  if (isLocked) {
    return <PdfPasswordForm rejectedPassword={password} onSubmit={submitPassword} />;
  }
  const indicator = pageCount
    ? {text: `${pageNumber} / ${pageCount}`, label: `Page ${pageNumber} of ${pageCount}`}
    : undefined;
  return (
    <ViewerFrame className="bg-backdrop" indicator={indicator} onExpand={onExpand}>
      <View className={onExpand ? 'w-full max-w-md flex-1 self-center px-10 pt-3' : 'flex-1'}>
        <PdfView
          path={path}
          password={password}
          isThumbnail={Boolean(onExpand)}
          style={{flex: 1}}
          onLoad={setPageCount}
          onPageChange={setPageNumber}
          onError={reason => (reason === 'password_required' ? setIsLocked(true) : onUnreadable())}
        />
      </View>
    </ViewerFrame>
  );
}
