import {useEffect, useState} from 'react';
import type {PickedFile} from '../types/nativeFiles';
import {useNativeServices} from './useAppServices';
import {usePickFile} from './usePickFile';

interface PickedFileState {
  file: PickedFile | null;
  /** Resolves with the new file. After a cancellation it resolves with null, and `file` stays. */
  pickFile(): Promise<PickedFile | null>;
}

/** Holds one picked file, and removes its temporary copy when it is replaced or the component unmounts. */
export function usePickedFile(): PickedFileState {
  const {fileStore} = useNativeServices();
  const openPicker = usePickFile();
  const [file, setFile] = useState<PickedFile | null>(null);

  useEffect(() => (file ? () => void fileStore.removePath(file.path) : undefined), [file, fileStore]);

  async function pickFile(): Promise<PickedFile | null> {
    const pickedFile = await openPicker('file');
    if (pickedFile) {
      setFile(pickedFile);
    }
    return pickedFile;
  }

  return {file, pickFile};
}
