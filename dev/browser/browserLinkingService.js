import { showSystemDialog } from './showSystemDialog.js';

async function openSystemSettings() {
  showSystemDialog({
    title: 'System settings',
    description: 'A phone opens its settings here.',
    content: 'In this preview, allow location or notifications from the icon in the address bar.',
  });
}

export const browserLinkingService = {
  async openDialer(digits) {
    showSystemDialog({
      title: 'Dialler',
      description: 'A phone opens its dialler with this number. This preview calls nobody.',
      content: digits,
    });
    return true;
  },

  async openWebPage(url) {
    window.open(url, '_blank', 'noreferrer');
    return true;
  },

  openSystemSettings,
  openLocationSettings: openSystemSettings,
};
