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

      .caption {
        position: fixed;
        top: 50%;
        left: calc(50% + 240px);
        width: 200px;
        transform: translateY(-50%);
        font:
          15px/1.5 system-ui,
          sans-serif;
        color: #111713;
      }
      .caption a {
        color: inherit;
      }
      @media (max-width: 900px) {
        .caption {
          display: none;
        }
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
    <aside class="caption">
      <strong>Browser preview</strong>
      <p>The mouse stands in for a finger, and another tab for leaving the app.</p>
      <p>
        Open <a href="/?journal=sample">the sample journal</a> or
        <a href="/?journal=empty">your own</a>.
      </p>
    </aside>
  </body>
</html>
