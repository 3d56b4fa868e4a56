import { act, screen } from '@testing-library/react-native';
import { getCalendars, type Calendar } from 'expo-localization';
import { Keyboard, Linking } from 'react-native';

import { i18n } from '@/i18n';
import { renderScreen } from '@test/renderScreen';

import { SupportCard } from './SupportCard';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }], getCalendars: jest.fn() }));

async function renderSupportCard(timeZone: string, language: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);
  const view = await renderScreen(SupportCard);
  await act(() => i18n.changeLanguage(language));
  return view;
}

test.each([
  ['Asia/Tokyo', 'ja', '0120-279-338に電話', 'tel:0120-279-338'],
  ['Asia/Tokyo', 'en', 'Call 0120-279-338', 'tel:0120-279-338'],
  ['UTC', 'ja', '0120-279-338に電話', 'tel:0120-279-338'],
  ['America/New_York', 'ja', '988に電話', 'tel:988'],
  ['America/New_York', 'en', 'Call 988', 'tel:988'],
  ['America/New_York', 'en', 'Text 988', 'sms:988'],
  ['Europe/Paris', 'en', 'findahelpline.com', 'https://findahelpline.com'],
])('in %s with the language %s, "%s" opens %s', async (timeZone, language, buttonName, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { user } = await renderSupportCard(timeZone, language);

  await user.press(screen.getByRole('button', { name: buttonName }));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('omits 988 in Japan', async () => {
  await renderSupportCard('Asia/Tokyo', 'en');

  expect(screen.queryByText(/988/)).not.toBeOnTheScreen();
});

test('dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await renderSupportCard('UTC', 'en');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
