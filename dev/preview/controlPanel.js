import {getControls, updateControls} from './controls.js';

const BARCODE_PREFIX = 'Barcode ';

const form = document.querySelector('form');
const frame = document.querySelector('iframe');
const linkInput = document.getElementById('link');
const scanSampleSelect = document.getElementById('scanSample');

const getValueProperty = input =>
  input.type === 'checkbox' ? 'checked' : 'value';

const fetchJson = async url => (await fetch(url)).json();

const sendToApp = (eventName, detail) =>
  frame.contentWindow.dispatchEvent(new CustomEvent(eventName, {detail}));

const showControls = () => {
  const controls = getControls();
  for (const input of form.querySelectorAll('[name]')) {
    input[getValueProperty(input)] = controls[input.name];
  }
  [frame.width, frame.height] = controls.screenSize.split('x');
};

form.addEventListener('change', ({target}) => {
  if (target.name) {
    updateControls({[target.name]: target[getValueProperty(target)]});
    showControls();
  }
});

form.addEventListener('submit', event => {
  event.preventDefault();
  sendToApp('kitproof:link', linkInput.value);
});

// The app's frame also changes controls.
window.addEventListener('storage', showControls);

document
  .getElementById('backgroundRun')
  .addEventListener('click', () => sendToApp('kitproof:backgroundRun'));

scanSampleSelect.addEventListener('change', ({target}) => {
  sendToApp(
    'kitproof:frame',
    `/preview/samples/${encodeURIComponent(target.value)}`,
  );
  target.value = '';
});

document.getElementById('scanFile').addEventListener('change', ({target}) => {
  sendToApp('kitproof:frame', URL.createObjectURL(target.files[0]));
  target.value = '';
});

fetchJson('/preview/logins.json').then(({password, pin, emails}) => {
  document.getElementById('logins').innerText = [
    ...Object.values(emails),
    `Password: ${password}`,
    `PIN to choose in shared mode: ${pin}`,
  ].join('\n');
});

fetchJson('/preview/samples').then(fileNames => {
  for (const fileName of fileNames) {
    const select = fileName.startsWith(BARCODE_PREFIX)
      ? scanSampleSelect
      : form.elements.cameraSample;
    const label = fileName.replace(BARCODE_PREFIX, '').replace('.jpg', '');
    select.append(new Option(label, fileName));
  }
  showControls();
});

showControls();
