import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';

import { SignInScreen } from './SignInScreen';

const renderSignIn = () => renderScreen(SignInScreen, { currentUser: null });

async function submitEmail(user, email) {
  await user.paste(screen.getByLabelText('Email address'), email);
  await user.press(screen.getByRole('button', { name: 'Send me a code' }));
}

test('opens the code screen with the normalized address', async () => {
  const { httpClient, user, getPathname, getSearchParams } = await renderSignIn();
  httpClient.stubResponse('POST /auth/code');

  await submitEmail(user, ' Fan@Example.com ');

  expect([getPathname(), getSearchParams().email]).toEqual(['/verify-code', 'fan@example.com']);
});

test('ignores the Send key while a request is pending', async () => {
  const { httpClient, user } = await renderSignIn();
  await submitEmail(user, 'fan@example.com');

  await user.type(screen.getByLabelText('Email address'), '', { submitEditing: true });

  expect(httpClient.getRequests('POST /auth/code')).toHaveLength(1);
});

test('rejects an incomplete address without a request', async () => {
  const { httpClient, user } = await renderSignIn();

  await submitEmail(user, 'fan@example');

  expect(await screen.findByText('Enter an email address, like name@example.com')).toBeOnTheScreen();
  expect(httpClient.getRequests('POST /auth/code')).toEqual([]);
});

test('keeps the address after a failed request', async () => {
  const { httpClient, user } = await renderSignIn();
  httpClient.stubError('POST /auth/code', 429, 'rate_limited');

  await submitEmail(user, 'fan@example.com');

  expect(await screen.findByText(/Wait a little/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('fan@example.com')).toBeOnTheScreen();
});
