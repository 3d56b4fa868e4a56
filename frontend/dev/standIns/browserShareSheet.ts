import type { ShareSheet } from '@/integrations/shareSheet';

/** Shows the text in a field to copy it from, because many desktop browsers lack navigator.share. */
export const browserShareSheet: ShareSheet = {
  async shareText(text) {
    window.prompt('Copy this text to share it', text);
  },
};
