import { useServices } from '../ServicesContext';
import { useRunAction } from './useRunAction';

/** Returns a function that copies text to the clipboard and confirms it. */
export function useCopyText(): (text: string) => void {
  const { platform, toasts } = useServices();
  const runAction = useRunAction();

  async function copyText(text: string): Promise<void> {
    await platform.sharing.copyText(text);
    toasts.showToast('Copied');
  }

  return (text) => runAction(() => copyText(text), 'Could not copy.');
}
