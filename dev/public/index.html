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
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A phone draws no scrollbar track. */
      * {
        scrollbar-width: none;
      }
      /* react-native-web's switch is smaller than a phone's, and ignores thumbColor while on.
         Without the attribute selector, :has() would restyle the whole page on each keystroke. */
      div[style*='width: 40px']:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
        > :first-child {
          height: 100%;
          border-radius: 16px !important;
        }
        > :nth-child(2) {
          width: 27px !important;
          height: 27px !important;
          margin: 2px !important;
          background-color: #fff !important;
        }
        &:has(:checked) > :nth-child(2) {
          left: 20px;
        }
      }
      /* expo-checkbox fills an unchecked box with white only in a browser. */
      input[type='checkbox']:not([role], :checked) + div {
        background-color: transparent;
      }
      /* A phone does not outline the focused input. */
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
