import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../types/nativeServices';
import {toFileUri} from './fileUris';

const FIT_WIDTH_POLICY = 0;

/** The library has no error codes. Both platforms use this text for a missing password and for a wrong one. */
const PASSWORD_ERROR_TEXT = 'Password required';

export default function PdfView({
  path,
  password,
  isThumbnail = false,
  style,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <View style={[style, {pointerEvents: isThumbnail ? 'none' : 'auto'}]}>
      <Pdf
        // iOS reads `password` only when it loads the file.
        key={password}
        source={{uri: toFileUri(path)}}
        password={password}
        singlePage={isThumbnail}
        fitPolicy={FIT_WIDTH_POLICY}
        trustAllCerts={false}
        style={{flex: 1, backgroundColor: 'transparent'}}
        renderActivityIndicator={() => <ActivityIndicator />}
        onLoadComplete={pageCount => onLoad?.(pageCount)}
        onPageChanged={pageNumber => onPageChange?.(pageNumber)}
        onError={error => onError?.(String(error).includes(PASSWORD_ERROR_TEXT) ? 'password_required' : 'unreadable')}
      />
    </View>
  );
}
