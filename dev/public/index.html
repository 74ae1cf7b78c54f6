<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Pixdrobe</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around an input. */
      input,
      textarea {
        outline: none;
      }

      /* react-native-web's system font stack starts with -apple-system, which only Safari
         resolves. Elsewhere these rules give that name to Inter, when Inter is installed. */
      @font-face {
        font-family: -apple-system;
        font-weight: 400;
        src: local('Inter-Regular');
      }
      @font-face {
        font-family: -apple-system;
        font-weight: 500;
        src: local('Inter-Medium');
      }
      @font-face {
        font-family: -apple-system;
        font-weight: 600;
        src: local('Inter-SemiBold');
      }
      @font-face {
        font-family: -apple-system;
        font-weight: 700 900;
        src: local('Inter-Bold');
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
