<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wantwait preview</title>
    <link rel="icon" href="/assets/assets/art/brand-mark.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Wantwait" src="/app"></iframe>
    <aside id="panel">Building the app. The first start takes about a minute.</aside>
    <script src="/dev/panel/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
