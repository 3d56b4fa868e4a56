import { Screen } from '@/components/screen/Screen';
import { NotFoundState } from '@/components/states/NotFoundState';

export function NotFoundScreen() {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
