import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {hasErrorCode} from '../../../../api/ApiError';
import {useAppServices} from '../../../../hooks/useAppServices';
import type {PickedFile} from '../../../../types/nativeFiles';
import type {AttachmentReference} from './orderValues';

export interface AttachmentUpload {
  /** Set while a file is being uploaded. */
  progress: {fileName: string; fraction: number} | undefined;
  error: unknown;
  startUpload(file: PickedFile): void;
  /** Also clears `error`. */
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
      uploads
        .uploadAttachment(file, {signal: controllerRef.current?.signal, onProgress: setFraction})
        .finally(() => nativeServices.fileStore.removePath(file.path)),
  });

  return {
    progress: upload.isPending ? {fileName: upload.variables.name, fraction} : undefined,
    error: hasErrorCode(upload.error, 'cancelled') ? null : upload.error,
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
