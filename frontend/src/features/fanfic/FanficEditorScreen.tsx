import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/screen/Screen';

import { FanficLoader } from './components/FanficLoader';

export function FanficEditorScreen() {
  const { fanficId } = useLocalSearchParams<{ fanficId: string }>();

  return (
    <Screen>
      <FanficLoader fanficId={fanficId} />
    </Screen>
  );
}
