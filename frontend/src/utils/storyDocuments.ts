import type { FanficResponse } from '@/services/generated/schema';

// FastAPI generates identical Input and Output variants of a recursive type; these names cover both.
export type StoryDocument = FanficResponse['bodyJson'];
export type StoryBlock = StoryDocument['content'][number];
