import {type Ref, useImperativeHandle} from 'react';
import {View} from 'react-native';

interface NavigationProps {
  originWhitelist?: string[];
  onShouldStartLoadWithRequest?: (request: {url: string}) => boolean;
}

export const postedMessages: unknown[] = [];

beforeEach(() => {
  postedMessages.length = 0;
});

/** As in the library, a URL outside `originWhitelist` leaves the app without reaching the guard. */
export function navigateTo(
  {originWhitelist = ['http://*', 'https://*'], onShouldStartLoadWithRequest}: NavigationProps,
  url: string,
) {
  const prefixes = ['about:blank', ...originWhitelist.map(origin => origin.replace('*', ''))];
  if (!prefixes.some(prefix => url.startsWith(prefix))) {
    return 'opened_externally';
  }
  return onShouldStartLoadWithRequest?.({url}) === false ? 'blocked' : 'loaded';
}

function WebView({ref, ...props}: {ref: Ref<object>}) {
  useImperativeHandle(ref, () => ({
    postMessage: (json: string) => postedMessages.push(JSON.parse(json)),
  }));
  return <View {...props} />;
}

export const webViewDouble = {WebView};
