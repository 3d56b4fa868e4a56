import { screen } from '@testing-library/react-native';

import { buildCard } from '@test/factories/cards';
import { renderScreen } from '@test/renderScreen';

import { CharacterCard } from './CharacterCard';

const { fields, image } = buildCard();

describe.each(['holo', 'photocard', 'ticket', 'profile'] as const)('%s template', (template) => {
  function renderCard(cardFields) {
    return renderScreen(() => (
      <CharacterCard template={template} fields={cardFields} image={image} handle="kiki" width={180} />
    ));
  }

  test('shows every field and the handle', async () => {
    await renderCard(fields);

    for (const text of [fields.title, fields.subtitle, fields.quote, ...fields.traits, '@kiki']) {
      expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
    }
  });

  test('shows no quotation marks for an empty quote', async () => {
    await renderCard({ ...fields, quote: '' });

    expect(screen.queryByText(/“/)).not.toBeOnTheScreen();
  });
});
