import { screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildOc, buildOcListItem } from '@test/factories/ocs';
import { buildPage } from '@test/factories/pages';
import { renderScreen } from '@test/renderScreen';

import { OcPicker } from './OcPicker';

const MIRA = buildOcListItem();

async function renderPicker(props, nextCursor = null) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /oc', buildPage([MIRA], nextCursor));
  integrations.httpClient.stubResponse('GET /oc/oc-unlisted', buildOc({ id: 'oc-unlisted', name: 'Juno' }));
  const onChange = jest.fn();
  const { user } = await renderScreen(() => <OcPicker label="Character" onChange={onChange} {...props} />, {
    integrations,
  });
  return { user, onChange };
}

test('selects the pressed OC', async () => {
  const { user, onChange } = await renderPicker({ selectedOcId: null });

  await user.press(screen.getByRole('radio', { name: 'Mira' }));

  expect(onChange).toHaveBeenCalledWith(MIRA);
});

test('clears an optional selection on a second press', async () => {
  const { user, onChange } = await renderPicker({ selectedOcId: MIRA.id, isOptional: true });

  await user.press(screen.getByRole('radio', { name: 'Mira' }));

  expect(onChange).toHaveBeenCalledWith(null);
});

test('shows a selected OC from a page that has not loaded', async () => {
  await renderPicker({ selectedOcId: 'oc-unlisted' }, 'cursor');

  expect(await screen.findByRole('radio', { name: 'Juno', checked: true })).toBeOnTheScreen();
});
