<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Okapi preview</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        overflow: hidden;
        color-scheme: light dark;
        background: light-dark(#e9e5e2, #000);
      }
      /* The transform keeps modals, which have a fixed position, inside the phone's width. */
      body {
        max-width: 430px;
        height: 100%;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      body :is([dir], input, textarea, select, text) {
        font-family: Inter, system-ui, sans-serif;
      }
      /* A phone draws no scrollbar track. */
      * {
        scrollbar-width: none;
      }
      /* react-native-web ignores thumbColor while a switch is on, and outlines focused inputs. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      :is(input, textarea):focus,
      [data-testid='dialog'] :focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
