import {getControls, updateControls} from './controls.js';

const form = document.querySelector('form');
const frame = document.querySelector('iframe');
const linkInput = document.getElementById('link');

const getValueProperty = input =>
  input.type === 'checkbox' ? 'checked' : 'value';

const fetchJson = async url => (await fetch(url)).json();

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
  frame.contentWindow.dispatchEvent(
    new CustomEvent('kitproof:link', {detail: linkInput.value}),
  );
});

fetchJson('/preview/logins.json').then(({password, emails}) => {
  document.getElementById('logins').innerText = [
    ...Object.values(emails),
    `Password: ${password}`,
  ].join('\n');
});

fetchJson('/preview/samples').then(fileNames => {
  form.elements.cameraSample.append(
    ...fileNames.map(
      fileName => new Option(fileName.replace('.jpg', ''), fileName),
    ),
  );
  showControls();
});

showControls();
