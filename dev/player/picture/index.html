<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Menu Board TV</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
        background: #000;
        cursor: none;
      }
      canvas {
        position: fixed;
        top: 50%;
        left: 50%;
        width: 100vw;
        height: 100vh;
        translate: -50% -50%;
        object-fit: contain;
        background: #000;
      }
      /* A portrait window is already turned by the operating system. */
      @media (orientation: landscape) {
        canvas[data-rotation] {
          width: 100vh;
          height: 100vw;
        }
        canvas[data-rotation='90'] {
          rotate: 90deg;
        }
        canvas[data-rotation='270'] {
          rotate: 270deg;
        }
      }
      /* Repeats the text of the canvas for screen readers and tests. */
      main {
        position: fixed;
        inset: 0;
        overflow: hidden;
        opacity: 0;
      }
    </style>
  </head>
  <body>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
