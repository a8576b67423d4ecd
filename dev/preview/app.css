html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* A phone draws neither scrollbars nor a focus ring around its inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this sets the element that measures them. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--inset-top, 0) !important;
  padding-bottom: var(--inset-bottom, 0) !important;
  transition: none !important;
}
