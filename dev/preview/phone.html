<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Menu Board</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./shell/phone.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="system-overlay" aria-hidden="true"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
