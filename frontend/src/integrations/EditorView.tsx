import { RichText, type EditorBridge } from '@10play/tentap-editor';

export type EditorViewProps = {
  editor: EditorBridge;
  /** Visible until the page has painted. */
  backgroundColor: string;
  /** Called for each load of the page. On iOS, RichText replaces its WebView after the first load. */
  onLoadStart: () => void;
  /** Called when the operating system terminates the process that renders the page. */
  onProcessTerminated: () => void;
};

/** Hosts the editor page in a WebView. */
export function RichTextEditorView({ editor, backgroundColor, onLoadStart, onProcessTerminated }: EditorViewProps) {
  return (
    <RichText
      editor={editor}
      style={{ backgroundColor }}
      // The page applies the system font scale itself, on both platforms.
      textZoom={100}
      onLoadStart={onLoadStart}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
    />
  );
}
