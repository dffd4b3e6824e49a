<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Gift List</title>
    <meta
      name="description"
      content="Shared wish lists. Nobody buys the same thing twice, and nobody finds out what they are getting."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAFAFA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121212" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style id="expo-reset">
      /* react-native-web scrolls inside its own views, so the page fills the window and stays still. */
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        flex: 1;
      }
      /* The page's own colour, so that nothing flashes before the app has drawn. */
      html {
        background: #fafafa;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #121212;
        }
      }
      /* Until the app has drawn, and only if that takes a moment. */
      #root:empty::before {
        content: "";
        flex: 1;
        background: url("/icons/icon-192.png") center / 72px no-repeat;
        animation: appear 400ms 300ms backwards;
      }
      /* The sign-in form before the app's script has run: see lib/early/readyPage.ts. */
      #ready-page {
        position: fixed;
        inset: 0;
        z-index: 1;
        display: flex;
      }
      #ready-page + #root::before {
        display: none;
      }
      #ready-page div:has(> input:focus) {
        outline: 2px solid CanvasText;
        outline-offset: -1px;
      }
      #ready-page [aria-busy="true"] {
        opacity: 0.65;
        cursor: progress;
      }
      /* The rail clips whatever is drawn outside a tab. */
      [role="tab"]:focus-visible {
        outline-offset: -3px;
      }
      @media (prefers-reduced-motion: no-preference) {
        [aria-modal="true"] {
          animation: appear 150ms ease-out;
        }
        #ready-page [aria-busy="true"] {
          animation: waiting 600ms infinite alternate;
        }
      }
      @keyframes waiting {
        to {
          opacity: 0.35;
        }
      }
      @keyframes appear {
        from {
          opacity: 0;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Gift List needs JavaScript. Switch it on for this site and reload the page.</noscript>
    <div id="root"></div>
  </body>
</html>
