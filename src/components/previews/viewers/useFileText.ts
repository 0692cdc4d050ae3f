import {useEffect, useEffectEvent, useState} from 'react';
import {useNativeServices} from '../../../hooks/useAppServices';

/** Returns the text of the file at `path` without its byte order mark, or undefined until it is read. */
export function useFileText(path: string, onError: () => void): string | undefined {
  const {fileStore} = useNativeServices();
  const [text, setText] = useState<string>();
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    fileStore.readText(path).then(
      fileText => setText(fileText.replace(/^\uFEFF/, '')),
      () => reportError(),
    );
  }, [fileStore, path]);
  return text;
}
