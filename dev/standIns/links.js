import {subscribeToWindow} from './subscribeToWindow';

export const links = {
  subscribeToUrls: listener =>
    subscribeToWindow(['kitproof:link'], event => listener(event.detail)),
};
