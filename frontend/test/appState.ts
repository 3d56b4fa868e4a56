import { AppState } from 'react-native';

const handlers = new Set();

jest.mocked(AppState.addEventListener).mockImplementation((_eventName, handler) => {
  handlers.add(handler);
  return { remove: () => handlers.delete(handler) };
});

export function changeAppState(appState) {
  AppState.currentState = appState;
  handlers.forEach((handler) => handler(appState));
}
