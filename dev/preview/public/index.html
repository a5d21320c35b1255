<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>BuzzerLog</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <link rel="stylesheet" href="/gameDay.css" />
  </head>
  <body>
    <div id="root"><p id="status">Loading BuzzerLog…</p></div>
    <script
      src="/preview.js"
      onerror="
        document.getElementById('status').textContent = 'The build failed. See the terminal.'
      "
    ></script>
  </body>
</html>
