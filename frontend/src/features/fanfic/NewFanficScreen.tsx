import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useState } from 'react';

import { Screen } from '@/components/screen/Screen';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { FanficResponse } from '@/services/generated/schema';
import { fanficOpened } from '@/store/fanfic/fanficDrafts';

import { FanficLoader } from './components/FanficLoader';

function buildEmptyFanfic(id: string): FanficResponse {
  return {
    id,
    title: '',
    bodyJson: { type: 'doc', content: [{ type: 'paragraph' }] },
    excerpt: '',
    wordCount: 0,
    characterCount: 0,
    tags: [],
    pendingContinuation: null,
    publication: null,
    isConflictCopy: false,
    version: 0,
    updatedAt: new Date().toISOString(),
  };
}

/** The device chooses the id, so a story can be started offline. The server receives it after the first edit. */
export function NewFanficScreen() {
  const dispatch = useAppDispatch();
  const [fanficId] = useState(() => randomUUID());

  useLayoutEffect(() => void dispatch(fanficOpened(buildEmptyFanfic(fanficId))), [dispatch, fanficId]);

  return (
    <Screen>
      <FanficLoader fanficId={fanficId} />
    </Screen>
  );
}
