<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The colours of src/theme/colors.ts, for the moment before the app draws. */
      :root {
        --background: #fdfdfb;
        --text: #111827;
        --accentStrong: #9c5233;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0f1420;
          --text: #f9fafb;
          --accentStrong: #e8a07a;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: var(--background);
        color: var(--text);
      }
      html {
        /* A sideways swipe on a trackpad moves the page; it must not also go back. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--accentStrong);
        outline-offset: 2px;
      }
      .notice {
        max-width: 32em;
        margin: 20vh auto;
        padding: 24px;
        font: 18px/1.5 sans-serif;
      }
    </style>
    <script src="/browserCheck.js" defer></script>
  </head>
  <body>
    <noscript><p class="notice">Academic Pdf Reader needs JavaScript. Turn it on, then reload.</p></noscript>
    <p id="old-browser" class="notice" role="alert" hidden>
      This browser is too old to show PDFs here. Update it, or open this address in Chrome 125, Safari 18 or
      later.
    </p>
    <div id="root"></div>
  </body>
</html>
