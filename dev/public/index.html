<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Tickbook</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone draws no focus outline, permanent scroll bar or resize handle. */
      * {
        outline: none !important;
        scrollbar-width: none;
        resize: none;
      }
      /* A multiline input on a phone grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its layout on a phone. Under `display: none`, FlashList would
         measure every row as 0 high and mount them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
