import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StoryTextSkeleton } from '@/components/fanfic/StoryTextSkeleton';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { SkeletonBlock } from '@/components/states/Skeleton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectAreDraftsRestored, selectDraft } from '@/store/fanfic/fanficDrafts';
import { refreshDraft, syncAllDrafts } from '@/store/fanfic/fanficDraftThunks';
import { onAppForeground } from '@/utils/subscriptions';

import { FanficEditor } from './FanficEditor';

/** Mounts the editor only with a loaded draft, so that an empty editor can never overwrite a story. */
export function FanficLoader({ fanficId }: { fanficId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const draft = useAppSelector((state) => selectDraft(state, fanficId));
  const areDraftsRestored = useAppSelector(selectAreDraftsRestored);
  const [request, setRequest] = useState<{ isFetching: boolean; error?: unknown }>({ isFetching: true });
  const [pageReloadCount, setPageReloadCount] = useState(0);

  const loadDraft = useCallback(() => {
    dispatch(refreshDraft(fanficId)).then(
      () => setRequest({ isFetching: false }),
      (error: unknown) => setRequest({ isFetching: false, error }),
    );
  }, [dispatch, fanficId]);

  function handleRetry(): void {
    setRequest({ ...request, isFetching: true });
    loadDraft();
  }

  useFocusEffect(
    useCallback(() => {
      // A response that preceded the stored drafts would replace one with unsent edits.
      if (!areDraftsRestored) return;
      loadDraft();
      const unsubscribe = onAppForeground(loadDraft);
      return () => {
        unsubscribe();
        void dispatch(syncAllDrafts());
      };
    }, [areDraftsRestored, dispatch, loadDraft]),
  );

  const retryFailedLoad = useEffectEvent(() => {
    if (request.error) loadDraft();
  });
  useEffect(() => {
    if (isOnline) retryFailedLoad();
  }, [isOnline]);

  if (draft) {
    return (
      // The page reads the draft once, when it mounts.
      <FanficEditor
        key={`${draft.draftId}:${pageReloadCount}`}
        draft={draft}
        onReloadRequired={() => setPageReloadCount(pageReloadCount + 1)}
      />
    );
  }
  return (
    <>
      <ScreenHeader />
      <QueryBoundary
        query={{ ...request, refetch: handleRetry }}
        skeleton={<EditorSkeleton />}
        notFoundTitle={t('fanfic.editor.notFound')}
        notFoundDescription={t('fanfic.editor.notFoundDetail')}
      >
        {() => null}
      </QueryBoundary>
    </>
  );
}

function EditorSkeleton() {
  return (
    <View className="gap-4 px-5 pt-3">
      <SkeletonBlock className="h-7 w-3/5 rounded-full" />
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-9 w-20 rounded-full" />
        <SkeletonBlock className="h-9 w-20 rounded-full" />
      </View>
      <StoryTextSkeleton />
    </View>
  );
}
