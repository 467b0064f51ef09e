<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>A calendar, just for you</title>
    <script type="module" src="/src/main.tsx"></script>
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#0C1B2C" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="A calendar, just for you" />
    <meta property="og:description" content="Someone made you a little surprise for every day." />
    <meta name="twitter:card" content="summary_large_image" />
  </head>
  <body>
    <div id="app">
      <div class="splash" role="status">
        <b>Just for you</b>
        <strong>One moment</strong>
        Lighting the lamps…
      </div>
    </div>
    <noscript>This calendar needs JavaScript. Turn it on, or open the link in another browser.</noscript>
    <!--page-state-->
  </body>
</html>
