import { useEffect, useImperativeHandle, type Ref } from 'react';

import type { EditorViewProps } from '@/integrations/EditorView';
import type { PageCommand, PageConfig, PageEvent } from '@editor/protocol';

/** The app sees an EditorView; the test acts as the page inside it. */
export function createFakeEditorPage() {
  const commands: PageCommand[] = [];
  let mountedProps: EditorViewProps;

  function EditorView(props: EditorViewProps) {
    useImperativeHandle(
      props.editor.webviewRef as Ref<object>,
      () => ({ postMessage: (data: string) => commands.push(JSON.parse(data).payload) }),
      [],
    );
    useEffect(() => {
      mountedProps = props;
    });
    return null;
  }

  const editorPage = {
    commands,
    publishEvent(event: PageEvent) {
      const { editor } = mountedProps;
      editor.bridgeExtensions?.forEach((bridge) => bridge.onEditorMessage?.(event, editor));
    },
    /** Reads the embedded config up to the first closing script tag, as an HTML parser does. */
    getConfig(): PageConfig {
      return JSON.parse(/<script id="config"[^>]*>(.*?)<\/script>/s.exec(mountedProps.editor.customSource!)![1]!);
    },
    startReload: () => mountedProps.onLoadStart(),
    terminateProcess: () => mountedProps.onProcessTerminated(),
  };
  return { EditorView, editorPage };
}
