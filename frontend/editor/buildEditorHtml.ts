import page from './build/page.json';
import type { PageConfig } from './protocol';

/** Embeds config in the page, because a script that the WebView injects can run late or never. */
export function buildEditorHtml(config: PageConfig): string {
  // Escaping `<` prevents `</script>` in the story from closing the JSON element.
  const configJson = JSON.stringify(config).replaceAll('<', '\\u003c');
  return page.html.replace('"PAGE_CONFIG"', () => configJson);
}
