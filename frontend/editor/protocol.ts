/** The data that the app and the editor page exchange. */
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import type { PendingContinuation } from '@/services/generated/schema';
import type { StoryDocument } from '@/utils/storyDocuments';

export const STORY_BRIDGE_NAME = 'story';
export const STORY_LIMITS = API_CONSTRAINTS.FanficSaveRequest.bodyJson['x-limits'];

type StoryContent = { bodyJson: StoryDocument; pendingContinuation: PendingContinuation | null };

export type StoryChange = StoryContent & { wordCount: number; characterCount: number; excerpt: string };

/** The page exposes each property as a CSS variable of the same name. */
export type PageTheme = {
  background: string;
  foreground: string;
  muted: string;
  brand: string;
  aiAccent: string;
  aiHighlight: string;
  fontScale: number;
};

export type PageConfig = StoryContent & {
  theme: PageTheme;
  language: string;
  placeholder: string;
  accessibilityLabel: string;
};

export type PageCommand =
  /** Makes the editor read-only and opens a pending range at the cursor, unless one exists. */
  | { type: 'start-continuation' }
  /** Replaces the pending range with payload, all the text so far. Ignored once the request has ended. */
  | { type: 'stream-continuation'; payload: string }
  /** Replaces the pending range with payload and makes the editor editable. */
  | { type: 'finish-continuation'; payload: string }
  /** Restores the state that preceded start-continuation. */
  | { type: 'cancel-continuation' }
  | { type: 'accept-continuation' }
  | { type: 'undo-continuation' }
  | { type: 'set-theme'; payload: PageTheme };

export type PageEvent =
  | { type: 'page-ready' }
  | { type: 'page-focused' }
  /** The reply to start-continuation. */
  | { type: 'continuation-started'; payload: { precedingText: string } }
  /** The story has an edit that the next story-changed event reports. */
  | { type: 'story-change-scheduled' }
  | { type: 'story-changed'; payload: StoryChange }
  /** The page rejected an edit that would exceed a limit of the server. */
  | { type: 'story-limit-reached' };
