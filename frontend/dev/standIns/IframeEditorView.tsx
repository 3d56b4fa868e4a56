import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';

import type { EditorViewProps } from '@/integrations/EditorView';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data) }</script>';

/** Hosts the editor page in an iframe, with the message interface of a WebView. */
export function IframeEditorView({ editor, backgroundColor }: EditorViewProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    editor.webviewRef as Ref<object>,
    () => ({ postMessage: (data: string) => iframeRef.current?.contentWindow?.postMessage(data) }),
    [],
  );

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent): void {
      if (source !== iframeRef.current?.contentWindow) return;
      const message = JSON.parse(data);
      editor.bridgeExtensions?.forEach((bridge) => bridge.onEditorMessage?.(message, editor));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [editor]);

  return (
    <iframe
      ref={iframeRef}
      title="Story editor"
      srcDoc={editor.customSource?.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
