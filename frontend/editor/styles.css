@font-face {
  font-family: Lora;
  src: url('@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf');
}

@font-face {
  font-family: Lora;
  font-style: italic;
  src: url('@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf');
}

@font-face {
  font-family: Lora;
  font-weight: 700;
  src: url('@expo-google-fonts/lora/700Bold/Lora_700Bold.ttf');
}

@font-face {
  font-family: Lora;
  font-style: italic;
  font-weight: 700;
  src: url('@expo-google-fonts/lora/700Bold_Italic/Lora_700Bold_Italic.ttf');
}

body {
  margin: 0;
  background: var(--background);
  color: var(--foreground);
  font-family: Lora, serif;
  font-size: calc(17px * var(--fontScale));
  line-height: 1.706;
  line-break: strict;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}

/* RichText disables the WebView's own scrolling, so this element scrolls. */
main {
  position: absolute;
  inset: 0;
  overflow-y: auto;
}

/* Fades the text where it scrolls out of view. */
body::after {
  content: '';
  position: fixed;
  inset: 0;
  background: linear-gradient(var(--background), transparent 12px calc(100% - 12px), var(--background));
  pointer-events: none;
}

.ProseMirror {
  box-sizing: border-box;
  min-height: 100%;
  padding: 8px 20px 0;
  outline: none;
  caret-color: var(--brand);
}

.ProseMirror :is(p, ul, blockquote) {
  margin: 0 0 14px;
}

.ProseMirror :is(h1, h2, h3, h4, h5, h6) {
  margin: 8px 0 10px;
  font-size: 1.235em;
  line-height: 1.43;
}

.ProseMirror blockquote {
  padding-left: 14px;
  border-left: 3px solid var(--brand);
  color: var(--muted);
}

.ProseMirror ul {
  padding-left: 22px;
}

.ProseMirror li p {
  margin-bottom: 4px;
}

.ProseMirror li::marker {
  color: var(--brand);
}

.ProseMirror .is-editor-empty:first-child::before {
  content: attr(data-placeholder);
  float: left;
  height: 0;
  color: var(--muted);
  pointer-events: none;
}

.ProseMirror[contenteditable='false'] .is-editor-empty:first-child::before {
  content: none;
}

.continuation {
  padding: 2px 0;
  border-bottom: 1.5px solid var(--aiAccent);
  border-radius: 3px 3px 0 0;
  background: var(--aiHighlight);
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

.stream-cursor {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin: 0 5px;
  border-radius: 50%;
  background: var(--aiAccent);
}

@media (prefers-reduced-motion: no-preference) {
  .stream-cursor {
    animation: pulse 600ms ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.35;
    transform: scale(0.7);
  }
}
