<!doctype html>
<html lang="en" data-print-state="ready">
  <head>
    <title>Test page</title>
    <meta property="og:image" content="%ORIGIN%/assets/preview.png" />
    <style>
      /* Printed, this page shows the state that the server handed to Chromium. */
      #page-state {
        display: block;
        word-break: break-all;
      }
    </style>
  </head>
  <body>
    <!--page-state-->
  </body>
</html>
