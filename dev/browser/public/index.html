<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Papertin</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its size, as on a phone. Without one, its list
         measures each row as zero and mounts hundreds more. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* expo-camera mirrors a webcam, which would turn a card's text round. */
      video {
        transform: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
