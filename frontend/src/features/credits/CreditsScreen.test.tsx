import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildGenQuota } from '@test/factories/genJobs';
import { buildPage } from '@test/factories/pages';
import { CURRENT_USER_ID } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

import { CreditsScreen } from './CreditsScreen';

const PRODUCTS = [
  { id: 'credits_20', creditCount: 20 },
  { id: 'credits_150', creditCount: 150 },
];
const CHARGE = { id: 'entry-1', kind: 'charge', amount: -5, createdAt: '2027-01-09T12:00:00Z' };

function renderCredits(integrations = createFakeIntegrations()) {
  const { httpClient } = integrations;
  httpClient.stubResponse('GET /credits', { balance: 7, products: PRODUCTS });
  httpClient.stubResponse('GET /credits/entries', buildPage([CHARGE]));
  httpClient.stubResponse('GET /gen/quota', buildGenQuota({ remainingImageCount: 17 }));
  httpClient.stubResponse('POST /credits/purchases', { grantedCreditCount: 20, balance: 27 });
  return renderScreen(CreditsScreen, { integrations });
}

const findBuyButton = () => screen.findByRole('button', { name: 'Buy 20 credits for $1.99' });

test('shows the remaining daily allowance', async () => {
  await renderCredits();

  expect(await screen.findByText('17 of 20 left')).toBeOnTheScreen();
});

test('reloads the daily allowance on pull to refresh', async () => {
  const { httpClient } = await renderCredits();
  httpClient.stubResponse('GET /gen/quota', buildGenQuota({ remainingImageCount: 20 }));

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('20 of 20 left')).toBeOnTheScreen();
});

test('lists a charge with its sign', async () => {
  await renderCredits();

  expect(await screen.findByText('−5')).toBeOnTheScreen();
});

test('shows the balance and says that purchases are unavailable without a billing service', async () => {
  await renderCredits(Object.assign(createFakeIntegrations(), { billingService: null }));

  expect(screen.getByLabelText('You have 7 credits')).toBeOnTheScreen();
  expect(screen.getByText(/Purchases aren't available/)).toBeOnTheScreen();
});

test('offers only the products that both the server and the store list', async () => {
  await renderCredits();

  expect(await screen.findAllByRole('button', { name: /^Buy/ })).toHaveLength(1);
});

test("submits the receipt of a purchase that is bound to the user's id", async () => {
  const { httpClient, user } = await renderCredits();

  await user.press(await findBuyButton());

  expect(httpClient.getRequests('POST /credits/purchases')).toMatchObject([
    { body: { productId: 'credits_20', token: `token-of-${CURRENT_USER_ID}` } },
  ]);
});

test('shows the new balance after a purchase', async () => {
  const { httpClient, user } = await renderCredits();
  httpClient.stubResponse('GET /credits', { balance: 27, products: PRODUCTS });

  await user.press(await findBuyButton());

  expect(await screen.findByLabelText('You have 27 credits')).toBeOnTheScreen();
});

test.each([
  ['refused', /The store didn't complete that purchase/],
  ['pending', /Your purchase is still being processed/],
] as const)('reports a %s purchase', async (outcome, expectedMessage) => {
  const { billingService, user } = await renderCredits();
  billingService.purchaseOutcome = outcome;

  await user.press(await findBuyButton());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('submits nothing for a cancelled purchase', async () => {
  const { billingService, httpClient, user } = await renderCredits();
  billingService.purchaseOutcome = 'cancelled';

  await user.press(await findBuyButton());

  expect(httpClient.getRequests('POST /credits/purchases')).toEqual([]);
});

test('points to Restore when the server fails after the payment', async () => {
  const { httpClient, user } = await renderCredits();
  httpClient.stubError('POST /credits/purchases', 503, 'service_unavailable');

  await user.press(await findBuyButton());

  expect(await screen.findByText(/Tap Restore purchases to try again/)).toBeOnTheScreen();
});

test('redeems the receipts that Restore returns', async () => {
  const { billingService, user } = await renderCredits();
  await billingService.purchase('credits_20', CURRENT_USER_ID);

  await user.press(screen.getByRole('button', { name: 'Restore purchases' }));

  expect(await screen.findByText('20 credits added')).toBeOnTheScreen();
});

test('loads the products again on Retry', async () => {
  const integrations = createFakeIntegrations();
  integrations.billingService.isReachable = false;
  const { user } = await renderCredits(integrations);
  integrations.billingService.isReachable = true;

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await findBuyButton()).toBeEnabled();
});

test('disables purchases while offline', async () => {
  const integrations = await renderCredits();

  await act(async () => setOnline(integrations, false));

  expect(await findBuyButton()).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to buy credits.")).toBeOnTheScreen();
});
