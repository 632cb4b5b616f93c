<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Korean breaks between words. Only a word longer than its line is split. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* Every Text, sized as on a phone: a long name with no spaces never widens its row. */
      :where([dir="auto"]) {
        min-width: 0;
        max-width: 100%;
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript를 켜 주세요. Please turn on JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
