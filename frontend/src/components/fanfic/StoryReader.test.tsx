import { screen } from '@testing-library/react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { createFakeIntegrations } from '@test/createFakeIntegrations';
import {
  buildDocument,
  buildHeading,
  buildList,
  buildParagraph,
  buildQuote,
  buildText,
} from '@test/factories/storyDocuments';
import { renderScreen } from '@test/renderScreen';

import { StoryReader } from './StoryReader';

const STORY = { id: 'snapshot-1', title: 'Encore', excerpt: '', wordCount: 2, characterCount: 9, tags: [] };

function renderReader(bodyJson, tags = []) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /fanfic-snapshots/:id', { ...STORY, bodyJson, tags });
  return renderScreen(() => <StoryReader story={STORY} />, { integrations });
}

test('renders the text of every block type', async () => {
  await renderReader(buildDocument(buildHeading('Block 1'), 'Block 2', buildQuote('Block 3'), buildList('Block 4')));

  expect(screen.getAllByText(/^Block \d$/)).toHaveLength(4);
});

test('renders bold text in its own font family', async () => {
  await renderReader(buildDocument(buildParagraph('She ', buildText('left', 'bold'))));

  expect(screen.getByText('left')).toHaveStyle({ fontFamily: FONT_FAMILIES.storyBold });
});

test('renders each line of a paragraph in its own text view', async () => {
  await renderReader(buildDocument(buildParagraph('One', { type: 'hardBreak' }, 'Two')));

  expect(screen.getAllByText(/^(One|Two)$/)).toHaveLength(2);
  expect(screen.queryByText(/One\s+Two/)).toBeNull();
});

test('renders markup as plain text', async () => {
  await renderReader(buildDocument('</script><img onerror=alert(1)>'));

  expect(screen.getByText('</script><img onerror=alert(1)>')).toBeOnTheScreen();
});

test('mounts the rest of a long story on Keep reading', async () => {
  const { user } = await renderReader(buildDocument(...Array.from({ length: 100 }, (_, index) => `Line ${index}`)));
  expect(screen.queryByText('Line 99')).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Keep reading' }));

  expect(screen.getByText('Line 99')).toBeOnTheScreen();
});

test("an idol's tag opens that idol", async () => {
  const tag = { kind: 'idol', id: 'idol-aria', name: 'Aria', image: null, isPublic: true };
  const { user, getPathname } = await renderReader(buildDocument('She left.'), [tag]);

  await user.press(screen.getByRole('button', { name: 'Aria' }));

  expect(getPathname()).toBe('/idols/idol-aria');
});
