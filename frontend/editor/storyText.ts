import type { EditorState } from '@10play/tentap-editor/web';

export type DocumentNode = EditorState['doc'];

/** ProseMirror positions: UTF-16 code units, plus one for each node boundary. */
export type TextRange = { from: number; to: number };

type StoryMetrics = {
  /** Code points, without line breaks. */
  characterCount: number;
  /** One for each text block and each hard break. */
  lineCount: number;
  wordCount: number;
  nodeCount: number;
  depth: number;
};

/** Kana and Han, which are written without spaces. Each letter counts as one word, as on the server. */
export const UNSPACED_LETTERS = '\\u3040-\\u30ff\\u3400-\\u9fff';

const WORD_PATTERN = new RegExp(`[${UNSPACED_LETTERS}]|[\\p{L}\\p{N}][^\\s—${UNSPACED_LETTERS}]*`, 'gu');

// Nodes are immutable and shared between document versions, so a keystroke measures only the nodes that it replaced.
const metricsByNode = new WeakMap<DocumentNode, StoryMetrics>();

export function getRangeText(node: DocumentNode, { from, to }: TextRange): string {
  return node.textBetween(from, to, '\n', '\n');
}

function countWords(textBlock: DocumentNode): number {
  return getRangeText(textBlock, { from: 0, to: textBlock.content.size }).match(WORD_PATTERN)?.length ?? 0;
}

export function measureNode(node: DocumentNode): StoryMetrics {
  const cachedMetrics = metricsByNode.get(node);
  if (cachedMetrics) return cachedMetrics;

  const metrics = {
    characterCount: Array.from(node.text ?? '').length,
    lineCount: node.isTextblock || node.type.name === 'hardBreak' ? 1 : 0,
    // A partly formatted word spans several text nodes.
    wordCount: node.isTextblock ? countWords(node) : 0,
    nodeCount: 1,
    depth: 0,
  };
  node.forEach((child) => {
    const childMetrics = measureNode(child);
    metrics.characterCount += childMetrics.characterCount;
    metrics.lineCount += childMetrics.lineCount;
    metrics.wordCount += childMetrics.wordCount;
    metrics.nodeCount += childMetrics.nodeCount;
    metrics.depth = Math.max(metrics.depth, childMetrics.depth + 1);
  });
  metricsByNode.set(node, metrics);
  return metrics;
}
