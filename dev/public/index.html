<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Gable preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#d9dfe2, #000);
      }
      /* The width of a large phone. */
      #root {
        display: flex;
        max-width: 430px;
        margin: auto;
      }
      body > div:not(#root) [aria-modal='true'] {
        max-width: 430px;
        margin: auto;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, its list mounts every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* A phone detaches an inactive tab. A browser would paint it, and tab through its controls. */
      div[style*='z-index: -1'] > [aria-hidden='true'] {
        visibility: hidden;
      }
      /* Text fields draw their own focus outline. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
