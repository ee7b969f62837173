const settingsPanel = document.querySelector('aside');
const editor = document.querySelector('#editor');
const editorFields = editor.querySelector('form').elements;

export function openEditor({ entityId, state }) {
  editorFields.entityId.value = entityId;
  editorFields.state.value = state;
  editor.showModal();
  editorFields.state.select();
}

/** A field's name is the name of its setting, and an option's value is JSON. */
export function renderSettings(settings) {
  for (const field of settingsPanel.querySelectorAll('[name]')) {
    if (field.type === 'checkbox') field.checked = settings[field.name];
    else field.value = JSON.stringify(settings[field.name]);
  }
}

export function sendControl(name, body = {}) {
  return fetch(`/control/${name}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

settingsPanel.addEventListener('change', ({ target: field }) => {
  const value = field.type === 'checkbox' ? field.checked : JSON.parse(field.value);
  sendControl('settings', { [field.name]: value });
});

document.querySelector('#restart').addEventListener('click', () => sendControl('restart'));
document.querySelector('#crash').addEventListener('click', () => sendControl('crash'));

editor.addEventListener('submit', () => {
  sendControl('state', { entityId: editorFields.entityId.value, state: editorFields.state.value });
});

editorFields.cancel.addEventListener('click', () => editor.close());
