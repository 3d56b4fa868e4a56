import { useEditorBridge } from '@10play/tentap-editor';
import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';

import { RichTextEditorView } from './EditorView';

function renderWebView() {
  const { result } = renderHook(() => useEditorBridge({ customSource: '<html></html>' }));
  const handlers = { onLoadStart: jest.fn(), onProcessTerminated: jest.fn() };
  render(<RichTextEditorView editor={result.current} backgroundColor="#150D1F" {...handlers} />);
  return { webView: screen.root, ...handlers };
}

test('loads the page over the background color of the theme', () => {
  const { webView } = renderWebView();

  expect(webView).toHaveProp('source', { html: '<html></html>' });
  expect(webView).toHaveStyle({ backgroundColor: '#150D1F' });
});

test('reports the start of a page load', () => {
  const { webView, onLoadStart } = renderWebView();

  fireEvent(webView, 'loadStart');

  expect(onLoadStart).toHaveBeenCalledTimes(1);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('reports %s as a terminated process', (eventName) => {
  const { webView, onProcessTerminated } = renderWebView();

  fireEvent(webView, eventName);

  expect(onProcessTerminated).toHaveBeenCalledTimes(1);
});
