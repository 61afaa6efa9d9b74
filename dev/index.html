<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Cabin Atlas</title>
  </head>
  <body>
    <main id="app"></main>
    <aside id="controls"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
