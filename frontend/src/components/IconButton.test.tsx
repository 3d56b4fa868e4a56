import { render, screen } from '@testing-library/react-native';

import '@/i18n';

import { IconButton } from './IconButton';

test('exposes badgeCount to a screen reader', () => {
  render(<IconButton icon="notifications" accessibilityLabel="Notifications" badgeCount={3} onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Notifications' })).toHaveAccessibilityValue({ text: '3 unread' });
});
