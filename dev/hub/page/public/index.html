<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake hub · Vitalume</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="colors.css" />
    <link rel="stylesheet" href="layout.css" />
    <link rel="stylesheet" href="cards.css" />
    <link rel="stylesheet" href="controls.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Fake hub</h1>
        <p>A stand-in for Home Assistant. What Vitalume sends appears here.</p>
      </div>
      <p id="connection" role="status">Connecting</p>
    </header>

    <main>
      <section aria-labelledby="devices-heading">
        <h2 id="devices-heading">Devices</h2>
        <ul id="devices" class="cards"></ul>
        <p class="empty-state">
          No phone yet. Keep “Add this phone to Home Assistant” on during setup.
        </p>
      </section>
      <section aria-labelledby="pushed-heading">
        <h2 id="pushed-heading">Pushed by the app</h2>
        <ul id="pushed-entities" class="cards"></ul>
        <p class="empty-state">Nothing yet. Connect the app to this hub and run a sync.</p>
      </section>
      <section aria-labelledby="statistics-heading">
        <h2 id="statistics-heading">Hourly statistics</h2>
        <ul id="statistics" class="cards"></ul>
        <p class="empty-state">Nothing yet. The app sends them when an administrator connects.</p>
      </section>
      <section aria-labelledby="other-heading">
        <h2 id="other-heading">Other entities</h2>
        <ul id="other-entities" class="cards"></ul>
      </section>
    </main>

    <aside aria-label="Controls">
      <section aria-labelledby="hub-heading">
        <h2 id="hub-heading">Hub</h2>
        <form class="card">
          <label>
            Forced status
            <select name="forcedStatus">
              <option value="null">None</option>
              <option value="400">400 Bad request</option>
              <option value="401">401 Token</option>
              <option value="403">403 Banned</option>
              <option value="422">422 Refused</option>
              <option value="503">503 Stopping</option>
            </select>
          </label>
          <label>No recorder <input type="checkbox" name="isRecorderDisabled" /></label>
          <label
            >No mobile app integration <input type="checkbox" name="isMobileAppDisabled"
          /></label>
          <div class="button-row">
            <button type="button" id="restart">Restart hub</button>
            <button type="button" id="crash">Crash hub</button>
          </div>
          <p class="caption">
            Both forget states sent without a device. A crash also brings back the values of the
            last restart.
          </p>
        </form>
      </section>
      <section aria-labelledby="network-heading">
        <h2 id="network-heading">Network and proxy</h2>
        <form class="card">
          <label>
            Delay
            <select name="delayMs">
              <option value="0">None</option>
              <option value="150">150 ms</option>
              <option value="2000">2 s</option>
              <option value="15000">15 s, timeout</option>
            </select>
          </label>
          <label>
            Proxy error
            <select name="proxyStatus">
              <option value="null">None</option>
              <option value="403">403 Forbidden</option>
              <option value="404">404 Not found</option>
              <option value="429">429 Rate limit</option>
              <option value="502">502 Hub down</option>
            </select>
          </label>
          <label>
            Proxy allows
            <select name="blockedRouteStatus">
              <option value="null">Everything</option>
              <option value="404">States only</option>
            </select>
          </label>
          <label>Answer with a login page <input type="checkbox" name="isLoginPageShown" /></label>
          <label>Drop connections <input type="checkbox" name="isConnectionDropped" /></label>
          <label>Drop responses <input type="checkbox" name="isResponseDropped" /></label>
        </form>
      </section>
    </aside>

    <dialog id="editor" class="card" aria-labelledby="editor-heading">
      <form method="dialog">
        <h3 id="editor-heading">Edit state</h3>
        <output name="entityId" class="identifier"></output>
        <label>State <input name="state" maxlength="255" autocomplete="off" /></label>
        <button class="primary">Save</button>
        <button type="button" name="cancel">Cancel</button>
      </form>
    </dialog>

    <template id="action-card">
      <li class="card">
        <h3 data-field="name"></h3>
        <p class="identifier" data-field="identifier"></p>
        <p class="reading"><b data-field="value"></b> <span data-field="unit"></span></p>
        <div class="card-footer">
          <span class="caption" data-field="caption"></span>
          <button type="button" data-field="action"></button>
        </div>
      </li>
    </template>

    <template id="statistic-card">
      <li class="card">
        <h3 data-field="name"></h3>
        <p class="identifier" data-field="identifier"></p>
        <p class="reading"><b data-field="value"></b> <span data-field="unit"></span></p>
        <div class="bars"></div>
        <p class="caption" data-field="caption"></p>
      </li>
    </template>
  </body>
</html>
