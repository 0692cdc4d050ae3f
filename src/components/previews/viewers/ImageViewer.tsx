import {useState, type ReactElement} from 'react';
import {Image} from 'react-native';
import {useImageUri} from '../../../hooks/useImageUri';
import type {Size} from '../../../utils/zoom';
import ViewerFrame from './ViewerFrame';
import type {ViewerProps} from './viewerProps';
import ZoomView from './ZoomView';

export default function ImageViewer({path, version, onExpand, onUnreadable}: ViewerProps): ReactElement {
  const uri = useImageUri(path);
  const [imageSize, setImageSize] = useState<Size>();
  const image = uri && (
    <Image
      source={{uri}}
      alt={version.name}
      resizeMode="contain"
      // By default Android decodes a local image at the view's size, which blurs it under zoom.
      resizeMethod={onExpand ? 'resize' : 'none'}
      style={{flex: 1}}
      onLoad={({nativeEvent}) => setImageSize(nativeEvent.source)}
      onError={onUnreadable}
    />
  );
  return (
    <ViewerFrame isImage className="bg-backdrop" onExpand={onExpand}>
      {onExpand ? image : <ZoomView contentSize={imageSize}>{image}</ZoomView>}
    </ViewerFrame>
  );
}
