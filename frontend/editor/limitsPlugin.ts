/** Keeps the document within the server's limits, so that every draft can be saved. */
import { Plugin } from '@10play/tentap-editor/web';

import { STORY_LIMITS } from './protocol';
import { sendPageEvent } from './sendPageEvent';
import { measureNode, type DocumentNode } from './storyText';

const { maxLength, maxNodeCount, maxDepth } = STORY_LIMITS;
const MAX_PASTED_DEPTH = maxDepth / 2;

function isWithinLimits(doc: DocumentNode): boolean {
  const { characterCount, lineCount, nodeCount, depth } = measureNode(doc);
  // The server's limit includes the newline between each two lines.
  return characterCount + lineCount - 1 <= maxLength && nodeCount <= maxNodeCount && depth <= maxDepth;
}

export function createLimitsPlugin(): Plugin {
  return new Plugin({
    filterTransaction(transaction) {
      if (!transaction.docChanged || isWithinLimits(transaction.doc)) return true;
      sendPageEvent({ type: 'story-limit-reached' });
      return false;
    },
    props: {
      // Deeply nested content, such as a long email thread, is pasted as plain text instead of being rejected.
      handlePaste(view, event, { content }) {
        if (measureNode(view.state.doc.copy(content)).depth <= MAX_PASTED_DEPTH) return false;
        return view.pasteText(content.textBetween(0, content.size, '\n', '\n'), event);
      },
    },
  });
}
