/** Keeps the cursor visible while the user types, and otherwise the end of the pending continuation. */
import { Plugin, type EditorView } from '@10play/tentap-editor/web';

import { getContinuation } from './continuationPlugin';

const SCROLL_MARGIN_PX = 32;

export function createScrollPlugin(container: HTMLElement): Plugin {
  function measureBottomOverflow(view: EditorView, position: number): number {
    return view.coordsAtPos(position).bottom + SCROLL_MARGIN_PX - container.clientHeight;
  }

  function scrollToActivePosition(view: EditorView): void {
    const position = view.hasFocus() ? view.state.selection.head : getContinuation(view.state)?.to;
    if (position === undefined || container.scrollHeight <= container.clientHeight) return;
    const overflow = measureBottomOverflow(view, position);
    if (overflow > 0 || view.coordsAtPos(position).top < 0) container.scrollTop += overflow;
  }

  return new Plugin({
    props: {
      // ProseMirror scrolls the cursor only to the bottom edge, where the text fades. It still handles the top edge.
      handleScrollToSelection(view) {
        const overflow = measureBottomOverflow(view, view.state.selection.head);
        if (overflow > 0) container.scrollTop += overflow;
        return false;
      },
    },
    view(view) {
      // The keyboard and the continuation panel resize the page.
      const handleResize = () => scrollToActivePosition(view);
      window.addEventListener('resize', handleResize);
      scrollToActivePosition(view);
      return {
        update(_, previousState) {
          if (getContinuation(view.state) !== getContinuation(previousState) && !view.hasFocus()) {
            scrollToActivePosition(view);
          }
        },
        destroy: () => window.removeEventListener('resize', handleResize),
      };
    },
  });
}
