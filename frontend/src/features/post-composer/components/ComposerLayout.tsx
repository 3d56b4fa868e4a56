import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { PublishingNotice, usePublishingBlocker } from '@/components/publishing/PublishingNotice';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';

import type { PostComposer } from '../usePostComposer';

type Props = {
  composer: PostComposer;
  publishLabel: string;
  /** Disables publishing unless it is null. */
  missingInputMessage: string | null;
  children: ReactNode;
};

export function ComposerLayout({ composer, publishLabel, missingInputMessage, children }: Props) {
  const blocker = usePublishingBlocker(composer.uploads, missingInputMessage);

  return (
    <ScreenScrollView
      footer={
        <>
          <PublishingNotice blocker={blocker} error={composer.error} />
          <Button
            label={publishLabel}
            icon="paper-plane"
            isBusy={composer.isPublishing}
            isDisabled={blocker !== null}
            onPress={composer.publishPost}
          />
        </>
      }
    >
      {children}
    </ScreenScrollView>
  );
}
