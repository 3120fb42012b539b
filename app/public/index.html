<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#F7F7FA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111018" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-maskable.png" />
    <style>
      html {
        color-scheme: light dark;
      }
      body {
        height: 100dvh;
        margin: 0;
        overflow: hidden;
      }
      /* The transform keeps dialogs and sheets, which are fixed, inside the phone-wide column. */
      #root {
        display: flex;
        height: 100%;
        max-width: 560px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
        box-shadow: 0 0 0 1px #8884;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
