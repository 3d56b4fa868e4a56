import type {
  PendingContinuation,
  StoryHardBreak,
  StoryMark,
  StoryParagraph,
  StoryText,
} from '@/services/generated/schema';
import type { StoryBlock, StoryDocument } from '@/utils/storyDocuments';
import type { PageConfig } from '@editor/protocol';

export function buildText(text: string, markType: StoryMark['type']): StoryText {
  return { type: 'text', marks: [{ type: markType }], text };
}

export function buildParagraph(...content: (string | StoryText | StoryHardBreak)[]): StoryParagraph {
  if (content.length === 0) return { type: 'paragraph' };
  return {
    type: 'paragraph',
    content: content.map((text) => (typeof text === 'string' ? { type: 'text', text } : text)),
  };
}

export function buildHeading(text: string): StoryBlock {
  return { type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text }] };
}

export function buildQuote(text: string): StoryBlock {
  return { type: 'blockquote', content: [buildParagraph(text)] };
}

export function buildList(...itemTexts: string[]): StoryBlock {
  return {
    type: 'bulletList',
    content: itemTexts.map((text) => ({ type: 'listItem', content: [buildParagraph(text)] })),
  };
}

/** A string becomes a paragraph. */
export function buildDocument(...blocks: (string | StoryBlock)[]): StoryDocument {
  return { type: 'doc', content: blocks.map((block) => (typeof block === 'string' ? buildParagraph(block) : block)) };
}

export function buildPageConfig(bodyJson: StoryDocument, pendingContinuation: PendingContinuation | null): PageConfig {
  const theme = {
    background: 'black',
    foreground: 'white',
    muted: 'gray',
    brand: 'pink',
    aiAccent: 'violet',
    aiHighlight: 'indigo',
    fontScale: 1,
  };
  return { bodyJson, pendingContinuation, theme, language: 'en', placeholder: '', accessibilityLabel: 'Story' };
}
