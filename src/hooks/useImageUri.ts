import {useEffect, useState} from 'react';
import {useNativeServices} from './useAppServices';

/** Returns a URI for the `Image` component once the file at `path` has one. */
export function useImageUri(path: string | undefined): string | undefined {
  const {fileStore} = useNativeServices();
  const [image, setImage] = useState<{path: string; uri: string}>();
  useEffect(() => {
    if (path) {
      // It rejects only when the file is already removed, and then nothing shows it any more.
      fileStore.getImageUri(path).then(
        uri => setImage({path, uri}),
        () => {},
      );
    }
  }, [fileStore, path]);
  return image?.path === path ? image?.uri : undefined;
}
