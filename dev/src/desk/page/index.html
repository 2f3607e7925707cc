<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pindocket dev desk</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/desk.css" />
    <script type="module" src="/desk.js"></script>
  </head>
  <body>
    <header>
      <h1>Pindocket dev desk</h1>
      <a id="console" target="_blank">Open the console</a>
    </header>
    <main>
      <section>
        <h2>Test logins</h2>
        <p>
          The domain is <code>harbour</code>. For the console, sign in as <code>admin</code> and
          take the code from the mailbox.
        </p>
        <ul id="people"></ul>
        <button id="local-push" class="quiet">Push on the local channel</button>
        <p id="status" role="status"></p>
      </section>
      <section>
        <h2>Mailbox</h2>
        <p>Every e-mail and text that the server sends, newest first.</p>
        <ul id="mail"></ul>
      </section>
      <section class="wide">
        <h2>QR labels</h2>
        <p>Scan one, or type its text into the scanner.</p>
        <ul id="labels"></ul>
      </section>
    </main>
    <template id="person"
      ><li>
        <span><b></b><small></small></span><button class="quiet">Test push</button
        ><button>Open app</button>
      </li></template
    >
    <template id="message"
      ><li>
        <b></b><small></small>
        <pre></pre></li
    ></template>
    <template id="label"
      ><li><img alt="" /><b></b><small></small></li
    ></template>
  </body>
</html>
