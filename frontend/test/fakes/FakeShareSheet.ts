import type { ShareSheet } from '@/integrations/shareSheet';

export class FakeShareSheet implements ShareSheet {
  sharedTexts: string[] = [];

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }
}
