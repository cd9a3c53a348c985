<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kitproof</title>
    <link rel="icon" href="data:," />
    <style>
      /* font faces */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring or scroll bar track. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <main id="root" data-api-url="%API_URL%"></main>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
