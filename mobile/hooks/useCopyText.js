import { useServices } from '../context/ServicesContext.js';
import { useShowToast } from './useShowToast.js';

/** Returns `copyText(text)`, which reports its outcome in a toast. */
export function useCopyText() {
  const { clipboardService } = useServices();
  const showToast = useShowToast();

  return async function copyText(text) {
    try {
      await clipboardService.copyText(text);
      showToast('actions.copied');
    } catch {
      showToast('actions.copyFailed');
    }
  };
}
