import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { RowListSkeleton } from '@/components/states/Skeleton';
import { useListIdolsQuery } from '@/services/idols';

import { IdolSearchResults } from './components/IdolSearchResults';

export function IdolDirectoryScreen() {
  const { t } = useTranslation();
  const idolsQuery = useListIdolsQuery();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen>
      <ScreenHeader title={t('idols.title')} />
      <View className="px-4 pb-2">
        <TextField
          label={t('idols.search')}
          isLabelHidden
          placeholder={t('idols.search')}
          icon="search"
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </View>
      <QueryBoundary query={idolsQuery} skeleton={<RowListSkeleton />}>
        {(idols) =>
          idols.length > 0 ? (
            <IdolSearchResults idols={idols} searchText={searchText} onClearSearch={() => setSearchText('')} />
          ) : (
            <EmptyState icon="star-outline" title={t('idols.empty')} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
