<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in to the fake Plex</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: dark;
        font:
          16px/1.45 Roboto,
          system-ui,
          sans-serif;
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        margin: 0;
        background: #17191c;
        color: #f4f4f5;
      }
      main {
        box-sizing: border-box;
        width: min(100%, 26rem);
        padding: 2rem 1.5rem;
      }
      header {
        color: #e5a00d;
        font-size: 0.8rem;
        font-weight: 700;
        letter-spacing: 0.12em;
        text-transform: uppercase;
      }
      h1 {
        margin: 0.25rem 0 0.5rem;
        font-size: 1.75rem;
      }
      p {
        margin: 0 0 1.5rem;
      }
      p,
      small {
        color: #aeb2b9;
      }
      button {
        display: grid;
        gap: 0.15rem;
        width: 100%;
        margin-bottom: 0.75rem;
        padding: 1rem 1.15rem;
        border: 1px solid #3a3f46;
        border-radius: 0.75rem;
        background: #24272c;
        color: inherit;
        font: inherit;
        text-align: left;
        cursor: pointer;
      }
      button:is(:hover, :focus-visible, :active) {
        border-color: #e5a00d;
      }
    </style>
  </head>
  <body>
    <main>
      <header>Fake Plex</header>
      <h1>$heading</h1>
      <p>$message</p>
      <form method="post">
        <input type="hidden" name="code" />
        <input type="hidden" name="forwardUrl" />
        $buttons
      </form>
    </main>
    <script>
      // Plex's parameters follow "#?", so they never reach the server in the page's URL.
      const parameters = new URLSearchParams(location.hash.slice(1));
      for (const input of document.querySelectorAll('input')) {
        input.value = parameters.get(input.name) ?? '';
      }
    </script>
  </body>
</html>
