/* Shows the app at a phone's width. The transform confines fixed-position modals to the body. */
html {
  background: #0a0e1a;
  color-scheme: dark;
  scrollbar-width: none;
}

body {
  /* React Navigation sets a height in pixels, which is stale once its navigator has unmounted. */
  height: 100% !important;
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

* {
  scrollbar-width: none;
}

/* A phone mirrors textAlign "left" and "right" in a right-to-left layout. A browser does not. */
[dir='rtl'] :not(input, textarea)[style*='text-align: left'] {
  text-align: right !important;
}

[dir='rtl'] :not(input, textarea)[style*='text-align: right'] {
  text-align: left !important;
}

/* A phone takes the direction of an empty field from its placeholder. */
[dir='rtl'] :placeholder-shown {
  direction: rtl;
  unicode-bidi: normal;
}

/*
 * On a phone, an inactive screen keeps its layout. Without one, FlashList can mount every row.
 * A descendant selector here would restyle a whole subtree on each change of an inline style.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden !important;
}

/* The stand-in for a system notification. */
.notification {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 2px;
  width: calc(100% - 16px);
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #f2f4f8;
  color: #161c30;
  font: 14px system-ui;
  text-align: start;
}
