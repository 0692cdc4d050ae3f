import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {hasErrorCode} from '../../../../api/ApiError';
import {useAppServices} from '../../../../hooks/useAppServices';
import type {PickedFile} from '../../../../types/nativeFiles';
import type {AttachmentReference} from './orderValues';

export interface AttachmentUpload {
  /** Set while a file is being uploaded. */
  progress: {fileName: string; fraction: number} | undefined;
  /** Set after a failed upload. `file` can be passed to `startUpload` again. */
  failure: {file: PickedFile; error: unknown} | undefined;
  startUpload(file: PickedFile): void;
  /** Also clears `failure`. */
  cancelUpload(): void;
}

/** Uploads one file at a time, and cancels it when the form is left. */
export function useAttachmentUpload(onUploaded: (attachment: AttachmentReference) => void): AttachmentUpload {
  const {uploads, nativeServices} = useAppServices();
  const controllerRef = useRef<AbortController>(undefined);
  const [fraction, setFraction] = useState(0);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const upload = useMutation({
    meta: {isErrorHandled: true},
    mutationFn: (file: PickedFile) =>
      uploads.uploadAttachment(file, {signal: controllerRef.current?.signal, onProgress: setFraction}),
  });

  // A photo from the camera has no other copy, so a failed file is kept until it is replaced or the form is left.
  const filePath = upload.variables?.path;
  useEffect(() => {
    return filePath ? () => void nativeServices.fileStore.removePath(filePath) : undefined;
  }, [filePath, nativeServices]);

  const hasFailed = upload.isError && !hasErrorCode(upload.error, 'cancelled');
  return {
    progress: upload.isPending ? {fileName: upload.variables.name, fraction} : undefined,
    failure: hasFailed ? {file: upload.variables, error: upload.error} : undefined,
    startUpload(file) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setFraction(0);
      upload.mutate(file, {onSuccess: ({id, name}) => onUploaded({id, name})});
    },
    cancelUpload() {
      controllerRef.current?.abort();
      upload.reset();
    },
  };
}
