const byId = (id) => document.getElementById(id);
const say = (text) => (byId('status').textContent = text);

async function call(path, method = 'GET') {
  const response = await fetch(path, { method });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

function row(template, title, note) {
  const made = byId(template).content.cloneNode(true);
  made.querySelector('b').textContent = title;
  made.querySelector('small').textContent = note;
  return made;
}

let preview;

function personRow({ userId, name, role }) {
  const made = row('person', userId, `${name} · ${role || 'No services'}`);
  const [push, open] = made.querySelectorAll('button');
  push.onclick = () => call(`/push/${userId}`, 'POST').then(() => say(`Sent to ${name}.`));
  open.onclick = async () => {
    preview = window.open((await call(`/invite/${userId}`, 'POST')).link, 'pindocket-preview');
    say('If the app is already registered, unregister in its Settings first.');
  };
  return made;
}

function labelRow({ text, does, picture }) {
  const made = row('label', text, does);
  made.querySelector('img').src = picture;
  return made;
}

async function showNewMail() {
  const oldestFirst = (await call('/mail')).reverse();
  for (const { to, subject, text } of oldestFirst.slice(byId('mail').childElementCount)) {
    const made = row('message', subject, `To ${to}`);
    made.querySelector('pre').textContent = text;
    byId('mail').prepend(made);
  }
}

window.onunhandledrejection = ({ reason }) => say(reason.message);

const { consoleUrl, previewUrl, people, labels, itemRef } = await call('/overview');
byId('console').href = consoleUrl;
byId('people').append(...people.map(personRow));
byId('labels').append(...labels.map(labelRow));
byId('local-push').onclick = () => {
  const message = { title: 'Test message', body: 'Emitted by the local channel.', itemRef };
  preview?.postMessage({ type: 'pindocket:test-push', ...message }, previewUrl);
  say(preview ? 'Sent to the open app.' : 'Open the app from this page first.');
};
await showNewMail();
setInterval(showNewMail, 1500);
