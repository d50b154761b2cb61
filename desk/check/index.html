<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Check sealed evidence · Doorproof</title>
    <link rel="icon" href="../../assets/logo.svg" />
    <link rel="stylesheet" href="./check.css" />
  </head>
  <body>
    <main>
      <header>
        <img src="../../assets/logo.svg" alt="" width="72" height="72" />
        <h1>Check sealed evidence</h1>
        <p>
          See whether a case's evidence is exactly as this agency's server
          sealed it. The check runs in your browser, and nothing is uploaded.
        </p>
      </header>

      <label class="drop">
        <span>Drop the evidence zip here</span>
        <span class="pill">Choose a file</span>
        <input id="bundle" type="file" accept=".zip" />
      </label>

      <div id="verdict" role="status"></div>

      <footer>
        <p>
          The seal shows that nothing has changed since the server received it.
          It does not show that the phone told the truth, so read the report's
          flags too.
        </p>
        <p>
          To check with your own tools instead, save the
          <a href="/evidence-key.pem" download>public key</a> and follow
          README.txt inside the zip.
        </p>
      </footer>
    </main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
