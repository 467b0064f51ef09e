<!doctype html>
<html lang="en">
  <head>
    <title>Test page</title>
    <meta property="og:image" content="%ORIGIN%/assets/preview.png" />
  </head>
  <body>
    <!--page-state-->
  </body>
</html>
