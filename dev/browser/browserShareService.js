import { showSystemDialog } from './showSystemDialog.js';

export const browserShareService = {
  async shareText(text) {
    showSystemDialog({
      title: 'Share sheet',
      description: 'A phone offers this text to its messaging apps.',
      content: text,
    });
  },
};
