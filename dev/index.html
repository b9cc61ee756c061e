<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Cordata preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/app.css" />
    <link rel="stylesheet" href="/preview/preview.css" />
  </head>
  <body>
    <div id="root">Building the app. The first build takes up to a minute.</div>
    <script id="bundle" src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
