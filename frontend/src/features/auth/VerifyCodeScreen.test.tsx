import { act, screen } from '@testing-library/react-native';

import { setOnline } from '@test/createFakeIntegrations';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { VerifyCodeScreen } from './VerifyCodeScreen';

const email = 'fan@example.com';
const renderVerifyCode = () => renderScreen(VerifyCodeScreen, { currentUser: null, params: { email } });

test.each(['042817', '042 817', '０４２８１７', 'Your Penlight code is 042817. It works for 10 minutes.'])(
  'submits the code in "%s"',
  async (pastedText) => {
    const { httpClient, user } = await renderVerifyCode();

    await user.paste(screen.getByLabelText('Six-digit code'), pastedText);

    expect(httpClient.getRequests('POST /auth/verify').map(({ body }) => body)).toEqual([{ email, code: '042817' }]);
  },
);

test('a whole code pasted after typed digits replaces them', async () => {
  const { user } = await renderVerifyCode();
  await user.type(screen.getByLabelText('Six-digit code'), '99');

  await user.paste(screen.getByLabelText('Six-digit code'), '99042817');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('042817');
});

test('the offline banner mentions no saved content before sign-in', async () => {
  const integrations = await renderVerifyCode();

  await act(async () => setOnline(integrations, false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.queryByText("Showing what's saved on this phone")).not.toBeOnTheScreen();
});

test('reports an incorrect code', async () => {
  const { httpClient, user } = await renderVerifyCode();
  httpClient.stubError('POST /auth/verify', 422, 'invalid_sign_in_code');

  await user.type(screen.getByLabelText('Six-digit code'), '000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

test('typing after an incorrect code starts a new code', async () => {
  const { httpClient, user } = await renderVerifyCode();
  httpClient.stubError('POST /auth/verify', 422, 'invalid_sign_in_code');
  await user.type(screen.getByLabelText('Six-digit code'), '000000');
  await screen.findByText(/That code isn't right/);

  await user.type(screen.getByLabelText('Six-digit code'), '42');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('42');
});

test('disables Resend during the countdown', async () => {
  await renderVerifyCode();

  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Resend code in 0:20' })).toBeDisabled();
});

test('resends the code after the countdown', async () => {
  const { httpClient, user } = await renderVerifyCode();
  httpClient.stubResponse('POST /auth/code');
  await advanceTime(30_000);

  await user.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
});

test('redirects to Sign-in without the email parameter', async () => {
  const { getPathname } = await renderScreen(VerifyCodeScreen, { currentUser: null });

  expect(getPathname()).toBe('/sign-in');
});
