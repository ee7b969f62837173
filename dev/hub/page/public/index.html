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
      <section aria-labelledby="pushed-heading">
        <h2 id="pushed-heading">Pushed by the app</h2>
        <ul id="pushed-entities" class="cards"></ul>
        <p class="empty-state">Nothing yet. Connect the app to this hub and run a sync.</p>
      </section>
      <section aria-labelledby="statistics-heading">
        <h2 id="statistics-heading">Imported statistics</h2>
        <ul id="statistics" class="cards"></ul>
        <p class="empty-state">Nothing yet. Use “Send history” in the app’s settings.</p>
      </section>
      <section aria-labelledby="devices-heading">
        <h2 id="devices-heading">Devices</h2>
        <ul id="device-entities" class="cards"></ul>
      </section>
    </main>

    <aside aria-labelledby="faults-heading">
      <h2 id="faults-heading">Faults</h2>
      <form id="faults" class="card">
        <label>
          Forced status
          <select name="forcedStatus">
            <option value="null">None</option>
            <option value="400">400 Proxy</option>
            <option value="401">401 Token</option>
            <option value="403">403 Banned</option>
            <option value="422">422 Refused</option>
            <option value="429">429 Rate limit</option>
            <option value="503">503 Stopping</option>
          </select>
        </label>
        <label>
          Delay
          <select name="delayMs">
            <option value="0">None</option>
            <option value="150">150 ms</option>
            <option value="2000">2 s</option>
            <option value="15000">15 s, timeout</option>
          </select>
        </label>
        <label>Drop connections <input type="checkbox" name="isConnectionDropped" /></label>
        <label>Drop responses <input type="checkbox" name="isResponseDropped" /></label>
        <label>Answer with a login page <input type="checkbox" name="isLoginPageShown" /></label>
        <label>Turn the recorder off <input type="checkbox" name="isRecorderDisabled" /></label>
        <button type="button" id="restart">Restart hub</button>
        <p class="caption">A restart forgets pushed entities and keeps their history.</p>
      </form>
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

    <template id="entity-card">
      <li class="card">
        <h3 data-field="name"></h3>
        <p class="identifier" data-field="identifier"></p>
        <p class="reading"><b data-field="value"></b> <span data-field="unit"></span></p>
        <div class="card-footer">
          <span class="caption" data-field="caption"></span>
          <button type="button">Edit</button>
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
