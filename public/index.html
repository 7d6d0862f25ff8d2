<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Gantry</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        background: #f2fbf9;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A long press is a gesture here, not a way to select a label. */
      [tabindex='0'] > *,
      [role='button'],
      button,
      [role='checkbox'] {
        user-select: none;
        -webkit-user-select: none;
        -webkit-touch-callout: none;
      }
      input,
      textarea {
        user-select: text !important;
        -webkit-user-select: text !important;
      }
      :where(.tappable) {
        padding: 0;
        background: none;
        text-align: start;
        cursor: pointer;
      }
      .tappable:active {
        opacity: 0.6;
      }
      [data-glyph] {
        position: relative;
        flex: none;
        line-height: 1;
        font-weight: normal;
        /* Hinting would drop thin strokes. */
        text-rendering: geometricPrecision;
      }
      [data-glyph]::before {
        content: attr(data-glyph);
      }
      @keyframes at-rest {
        to {
          transform: none;
        }
      }
      :focus-visible {
        outline: 2px solid #0090ff;
        outline-offset: -2px;
      }
      * {
        scrollbar-width: thin;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0f1b1b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Gantry needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
