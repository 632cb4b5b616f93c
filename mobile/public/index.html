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
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* The splash, until a screen covers it. */
        background: #f6f7f9 url("/icon-192.png") center / 96px no-repeat;
        font-family:
          -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
        /* Korean breaks between words. Only a word longer than its line is split. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* Every Text, sized as on a phone: a long name with no spaces never widens its row. */
      [dir="auto"] {
        min-width: 0;
        max-width: 100%;
        flex-shrink: 0;
      }
      #root > p {
        margin: 24px;
      }
      /* With no script at all, only a style can say that something is wrong. */
      #stalled {
        position: absolute;
        bottom: 0;
        visibility: hidden;
        animation: reveal 0s 15s forwards;
      }
      @keyframes reveal {
        to {
          visibility: visible;
        }
      }
      /* Chrome has `inset` from 87, the oldest that the app supports, and Safari from 14.1. */
      @supports (inset: 0) {
        .if-too-old {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript를 켜 주세요. Please turn on JavaScript.</noscript>
    <div id="root">
      <p id="too-old" class="if-too-old">
        이 브라우저에서는 열 수 없어요. 브라우저를 업데이트하거나 직원에게 말씀해 주세요.<br />
        This browser is too old to open this page. Please update it, or ask the staff.
      </p>
      <p id="stalled">
        열리지 않으면 연결을 확인하고 새로고침해 주세요.<br />
        If this does not open, check your connection and reload the page.
      </p>
    </div>
  </body>
</html>
