import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildGenJob, buildGenQuota, buildSucceededGenJob } from '@test/factories/genJobs';
import { buildOcListItem } from '@test/factories/ocs';
import { buildPage } from '@test/factories/pages';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { GenerateScreen } from './GenerateScreen';

const SETTLE_DURATION_MS = 500;
const CHAT_PARAMS = { prompt: 'Rooftop', ocId: 'oc-1', source: 'chat' };

const getPromptField = () => screen.getByLabelText('What should we make?');

async function renderGenerate({ params = { prompt: 'First light' }, quota = buildGenQuota() } = {}) {
  const integrations = createFakeIntegrations();
  const { httpClient } = integrations;
  httpClient.stubResponse('GET /oc', buildPage([buildOcListItem(), buildOcListItem({ id: 'oc-2', name: 'Juno' })]));
  httpClient.stubResponse('GET /gen', buildPage());
  httpClient.stubResponse('GET /gen/quota', quota);
  httpClient.stubHandler('POST /gen', ({ body }) => ({ data: buildGenJob(body) }));
  const rendered = await renderScreen(GenerateScreen, { integrations, params });

  async function pressButton(name) {
    await rendered.user.press(await screen.findByRole('button', { name }));
    await advanceTime(SETTLE_DURATION_MS);
  }
  const getRequestBodies = () => httpClient.getRequests('POST /gen').map((request) => request.body);
  return { ...rendered, pressButton, getRequestBodies };
}

describe('form', () => {
  test('submits the chosen OC, prompt, style and image count', async () => {
    const { user, pressButton, getRequestBodies } = await renderGenerate({ params: {} });
    await user.paste(getPromptField(), '  A winter coat ');
    for (const name of ['Juno', 'Manga', '4']) await user.press(screen.getByRole('radio', { name }));

    await pressButton('Generate 4 images');

    expect(getRequestBodies()).toMatchObject([
      { kind: 'image', ocId: 'oc-2', prompt: 'A winter coat', style: 'manga', resultCount: 4 },
    ]);
  });

  test('requests one result for a video', async () => {
    const { user, pressButton, getRequestBodies } = await renderGenerate();
    await user.press(screen.getByRole('radio', { name: 'Video' }));

    await pressButton('Generate video');

    expect(getRequestBodies()).toMatchObject([{ kind: 'video', resultCount: 1 }]);
  });

  test.each([
    ['Describe what to make, or pick an idea below', '   '],
    ['Use 500 characters or fewer', 'a'.repeat(501)],
  ])('rejects a prompt with "%s"', async (expectedMessage, prompt) => {
    const { user, pressButton, getRequestBodies } = await renderGenerate();
    await user.paste(getPromptField(), prompt);

    await pressButton('Generate 2 images');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getRequestBodies()).toEqual([]);
  });

  test("appends an idea to the user's own text", async () => {
    const { pressButton } = await renderGenerate();

    await pressButton('On stage');

    expect(getPromptField()).toHaveDisplayValue('First light\nSinging on stage to a sea of penlights');
  });

  test('replaces an idea with the next one', async () => {
    const { pressButton } = await renderGenerate({ params: {} });
    await pressButton('Festival');

    await pressButton('On stage');

    expect(getPromptField()).toHaveDisplayValue('Singing on stage to a sea of penlights');
  });

  test('asks before discarding an unsubmitted prompt', async () => {
    const { user, pressButton } = await renderGenerate();
    await user.paste(getPromptField(), 'A winter coat');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('leaves without asking after the prompt is submitted', async () => {
    const { user, pressButton, getPathname } = await renderGenerate();
    await user.paste(getPromptField(), 'A winter coat');
    await pressButton('Generate 2 images');

    await pressButton('Back');

    expect(getPathname()).toBe('/');
  });

  test('disables generating while offline, and says why', async () => {
    const rendered = await renderGenerate();

    await act(async () => setOnline(rendered, false));

    expect(screen.getByRole('button', { name: 'Generate 2 images' })).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to generate.")).toBeOnTheScreen();
  });
});

describe('submission', () => {
  test('shows the progress of the new job', async () => {
    const { pressButton } = await renderGenerate();

    await pressButton('Generate 2 images');

    expect(screen.getByRole('progressbar', { name: 'Queued' })).toBeOnTheScreen();
  });

  test('shows the chat that the job belongs to', async () => {
    const { pressButton, getPathname } = await renderGenerate({ params: CHAT_PARAMS });

    await pressButton('Generate 2 images');

    expect(getPathname()).toBe('/oc/oc-1/chat');
  });

  test('keeps a job for another OC out of the chat', async () => {
    const { user, pressButton, getRequestBodies } = await renderGenerate({ params: CHAT_PARAMS });
    await user.press(screen.getByRole('radio', { name: 'Juno' }));

    await pressButton('Generate 2 images');

    expect(getRequestBodies()).toMatchObject([{ ocId: 'oc-2', source: 'standalone' }]);
  });

  test.each([
    [409, 'active_job_limit', /Wait for a job to finish/],
    [422, 'ai_refused', /We can't make that one/],
    [422, 'self_harm_support', /^findahelpline.com$/],
    [503, 'service_unavailable', /Penlight is having trouble/],
  ])('explains %i %s and keeps the prompt', async (status, code, expectedMessage) => {
    const { httpClient, pressButton } = await renderGenerate();
    httpClient.stubError('POST /gen', status, code);

    await pressButton('Generate 2 images');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getPromptField()).toHaveDisplayValue('First light');
  });

  test('removes the wait message when an active job finishes', async () => {
    const { httpClient, realtimeClient, pressButton } = await renderGenerate();
    await pressButton('Generate 2 images');
    httpClient.stubError('POST /gen', 409, 'active_job_limit');
    await pressButton('Generate 2 images');

    await act(async () => realtimeClient.publishEvent('job_update', buildSucceededGenJob()));

    expect(screen.queryByText(/Wait for a job to finish/)).toBeNull();
  });

  test('reuses clientRequestId when it resubmits after a failure', async () => {
    const { httpClient, pressButton, getRequestBodies } = await renderGenerate();
    httpClient.stubError('POST /gen', 503, 'service_unavailable');
    await pressButton('Generate 2 images');

    await pressButton('Generate 2 images');

    const [firstBody, secondBody] = getRequestBodies();
    expect(secondBody.clientRequestId).toBe(firstBody.clientRequestId);
  });

  test('uses a new clientRequestId after a job has started', async () => {
    const { pressButton, getRequestBodies } = await renderGenerate();
    await pressButton('Generate 2 images');

    await pressButton('Generate 2 images');

    const [firstBody, secondBody] = getRequestBodies();
    expect(secondBody.clientRequestId).not.toBe(firstBody.clientRequestId);
  });
});

describe('pending request', () => {
  async function startSubmission(params) {
    const rendered = await renderGenerate({ params });
    let resolveResponse;
    rendered.httpClient.stubHandler('POST /gen', () => new Promise((resolve) => (resolveResponse = resolve)));
    await rendered.pressButton('Generate 2 images');
    return { ...rendered, completeRequest: () => act(async () => resolveResponse({ data: buildGenJob(params) })) };
  }

  test('keeps a prompt that is typed during the request', async () => {
    const { user, completeRequest } = await startSubmission({ prompt: 'First light' });
    await user.paste(getPromptField(), 'The next scene');

    await completeRequest();

    expect(getPromptField()).toHaveDisplayValue('The next scene');
  });

  test('does not close a screen that is opened during the request', async () => {
    const { completeRequest, getPathname } = await startSubmission(CHAT_PARAMS);
    await act(async () => router.push('/credits'));

    await completeRequest();

    expect(getPathname()).toBe('/credits');
  });
});

describe('quota', () => {
  async function submitBeyondAllowance(creditBalance, errorCode) {
    const rendered = await renderGenerate({ quota: buildGenQuota({ remainingImageCount: 1, creditBalance }) });
    rendered.httpClient.stubError('POST /gen', 409, errorCode);
    await rendered.pressButton('Generate 2 images');
    rendered.httpClient.stubResponse('POST /gen', buildGenJob());
    return rendered;
  }

  test('shows the remaining allowance and its reset time', async () => {
    await renderGenerate({ quota: buildGenQuota({ remainingImageCount: 17 }) });

    expect(screen.getByText('17 of 20 free images left · resets at 12:00 AM')).toBeOnTheScreen();
  });

  test('shows the cost of the results beyond the allowance', async () => {
    await renderGenerate({ quota: buildGenQuota({ remainingImageCount: 1 }) });

    expect(screen.getByText('Needs 1 credit · 1 free left until 12:00 AM')).toBeOnTheScreen();
  });

  test('sends the credit cost only after the user confirms it', async () => {
    const { pressButton, getRequestBodies } = await submitBeyondAllowance(10, 'credit_confirmation_required');

    await pressButton('Use 1 credit');

    expect(getRequestBodies().map((body) => body.confirmedCreditCost)).toEqual([undefined, 1]);
  });

  test('resubmits without asking if the allowance has reset since the refusal', async () => {
    const { httpClient, pressButton, getRequestBodies } = await renderGenerate();
    httpClient.stubError('POST /gen', 409, 'credit_confirmation_required');

    await pressButton('Generate 2 images');

    expect(getRequestBodies().map((body) => body.confirmedCreditCost)).toEqual([undefined, 0]);
  });

  test('spends nothing if the user declines', async () => {
    const { pressButton, getRequestBodies } = await submitBeyondAllowance(10, 'credit_confirmation_required');

    await pressButton('Not now');

    expect(getRequestBodies()).toHaveLength(1);
  });

  test('opens Credits if the balance is too low', async () => {
    const { pressButton, getPathname } = await submitBeyondAllowance(0, 'insufficient_credits');

    await pressButton('Get credits');

    expect(getPathname()).toBe('/credits');
  });
});
