<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      .notice {
        position: fixed;
        inset: 40% 24px auto;
        font: 18px serif;
        text-align: center;
      }

      /* As on a phone: inputs grow with their text and have no focus ring; scrollbars take no space. */
      textarea {
        field-sizing: content;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }

      /* As on a phone, a covered screen keeps its layout, and so a list keeps its scroll position. */
      #root [inert][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
