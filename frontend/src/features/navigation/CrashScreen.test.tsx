import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';

import { CrashScreen } from './CrashScreen';

async function renderCrash() {
  const retry = jest.fn();
  const { user } = await renderScreen(() => <CrashScreen error={new TypeError('oc is undefined')} retry={retry} />);
  return { user, retry };
}

test('shows a general message in place of the exception', async () => {
  await renderCrash();

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

test('Retry renders the route again', async () => {
  const { user, retry } = await renderCrash();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(retry).toHaveBeenCalledTimes(1);
});
