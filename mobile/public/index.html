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
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Containment makes dialogs fit the body, which keyboardSpace.web.js shortens to clear the keyboard. */
      body {
        overflow: hidden;
        contain: layout;
      }
      #root {
        display: flex;
      }
      /* textScale.web.js measures this. */
      #text-ruler {
        position: absolute;
        top: 0;
        visibility: hidden;
        white-space: pre;
        font-size: 16px;
      }
      #text-ruler::before {
        content: "\2003\2003\2003\2003\2003\2003\2003\2003\2003\2003";
      }
    </style>
  </head>
  <body>
    <noscript>Benchstock needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="text-ruler"></div>
  </body>
</html>
