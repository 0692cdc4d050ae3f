import {useNativeServices} from './useAppServices';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const {clipboard, toast} = useNativeServices();
  return text => {
    clipboard.copyText(text);
    toast.showMessage('Copied');
  };
}
