import './support/browserGlobals';
import {Linking} from 'react-native';
import {links as standIn} from '../../dev/standIns/links';
import {links as adapter} from '../../src/platform/links';
import {setLaunchUrl} from './support/launchUrl';

const url = 'kitproof://checks';

test.each([
  ['adapter', adapter, () => Linking.addEventListener.mock.lastCall[1]({url})],
  [
    'stand-in',
    standIn,
    () => dispatchEvent(new CustomEvent('kitproof:link', {detail: url})),
  ],
])(
  'the %s reports a link that is opened while the app runs',
  (_name, links, openLink) => {
    const listener = jest.fn();
    links.subscribeToUrls(listener);

    openLink();

    expect(listener.mock.calls).toEqual([['kitproof://checks']]);
  },
);

test('the adapter reports the link that launched the app', async () => {
  setLaunchUrl(url);

  expect(await new Promise(adapter.subscribeToUrls)).toBe('kitproof://checks');
});
