import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QueryBoundary, type QueryResult } from '@/components/states/QueryBoundary';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';

import { usePreviewSize } from './CollapsingPreviewLayout';

/** The loading or error state of `query`, whose data the builder requires. */
export function CardBuilderFallback({ query }: { query: QueryResult<unknown> }) {
  const { t } = useTranslation();
  const { width, height } = usePreviewSize();

  return (
    <Screen>
      <ScreenHeader title={t('cards.builder.shortTitle')} />
      <QueryBoundary
        query={query}
        notFoundDescription={t('cards.builder.notFoundDetail')}
        skeleton={
          <Skeleton className="items-center gap-5 px-4">
            <SkeletonBlock className="rounded-tile" style={{ width, height }} />
            <SkeletonBlock className="h-9 w-4/5 rounded-full" />
            <SkeletonBlock className="mt-7 h-12 w-full rounded-full" />
            <SkeletonBlock className="mt-7 h-12 w-full rounded-full" />
          </Skeleton>
        }
      >
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
