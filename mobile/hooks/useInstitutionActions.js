import { toDialableDigits, toWebUrl } from '@baeumgil/core';

import { useServices } from '../context/ServicesContext.js';
import { useShowToast } from './useShowToast.js';

export function useInstitutionActions({ phone, homepage }) {
  const { linkingService } = useServices();
  const showToast = useShowToast();
  const digits = toDialableDigits(phone);
  const homepageUrl = toWebUrl(homepage);

  return {
    canCall: digits !== null,
    canOpenHomepage: homepageUrl !== null,
    async openDialer() {
      if (!(await linkingService.openDialer(digits))) showToast('actions.callUnavailable');
    },
    async openHomepage() {
      if (!(await linkingService.openWebPage(homepageUrl))) showToast('actions.browserUnavailable');
    },
  };
}
