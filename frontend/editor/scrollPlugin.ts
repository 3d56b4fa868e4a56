/** Keeps the cursor visible while the user types, and otherwise the end of the pending continuation. */
import { Plugin, type EditorView } from '@10play/tentap-editor/web';

import { getContinuation } from './continuationPlugin';

const SCROLL_MARGIN_PX = 32;

export function createScrollPlugin(container: HTMLElement): Plugin {
  function scrollToActivePosition(view: EditorView): void {
    const position = view.hasFocus() ? view.state.selection.head : getContinuation(view.state)?.to;
    if (position === undefined || container.scrollHeight <= container.clientHeight) return;
    const { top, bottom } = view.coordsAtPos(position);
    const overflow = bottom + SCROLL_MARGIN_PX - container.clientHeight;
    if (top < 0 || overflow > 0) container.scrollTop += overflow;
  }

  return new Plugin({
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
