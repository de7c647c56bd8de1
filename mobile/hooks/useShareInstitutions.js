import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext.js';
import { formatShareText } from '../helpers/institutionText.js';
import { useShowToast } from './useShowToast.js';

/** Returns `shareInstitutions(institutions)`, which opens the share sheet with their contacts. */
export function useShareInstitutions() {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const showToast = useShowToast();

  return async function shareInstitutions(institutions) {
    const text = institutions.map((institution) => formatShareText(t, institution)).join('\n\n');
    try {
      await shareService.shareText(text);
    } catch {
      showToast('actions.shareFailed');
    }
  };
}
