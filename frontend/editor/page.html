<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:"
    />
    <style>
      /* STYLES */
    </style>
  </head>
  <body>
    <main></main>
    <script id="config" type="application/json">
      "PAGE_CONFIG"
    </script>
    <script>
      /* SCRIPT */
    </script>
  </body>
</html>
