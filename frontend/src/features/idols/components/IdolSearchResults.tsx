import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import Fuse from 'fuse.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/states/EmptyState';
import { useScrollBottomPadding } from '@/hooks/useBottomInset';
import type { IdolResponse } from '@/services/generated/schema';

import { IdolRow } from './IdolRow';

// Allows one wrong character in a three-character name.
const MATCH_THRESHOLD = 0.4;

const renderIdolRow: ListRenderItem<IdolResponse> = ({ item }) => <IdolRow idol={item} />;

type Props = { idols: IdolResponse[]; searchText: string; onClearSearch: () => void };

export function IdolSearchResults({ idols, searchText, onClearSearch }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useScrollBottomPadding();
  const searchIndex = useMemo(
    () => new Fuse(idols, { keys: ['name'], threshold: MATCH_THRESHOLD, ignoreDiacritics: true }),
    [idols],
  );
  // NFKC converts the full-width letters of a Japanese keyboard.
  const pattern = searchText.normalize('NFKC').trim();

  return (
    <FlashList
      data={pattern ? searchIndex.search(pattern).map(({ item }) => item) : idols}
      keyExtractor={(idol) => idol.id}
      renderItem={renderIdolRow}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      ListEmptyComponent={
        <EmptyState
          title={t('idols.noMatch')}
          description={t('idols.noMatchDescription')}
          action={{ label: t('idols.clearSearch'), icon: 'close', variant: 'secondary', onPress: onClearSearch }}
        />
      }
    />
  );
}
