<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Throwprint</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="app"></div>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
