<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doorproof</title>
    <link rel="icon" href="../../assets/logo.svg" />
    <link rel="stylesheet" href="../../desk/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./screen.ts"></script>
  </body>
</html>
