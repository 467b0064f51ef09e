import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NativeWebView } from '../../src/services/native/native-web-view';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE_URL = 'https://advent.test/c/token';

function requestNavigation(url: string) {
  const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  render(<NativeWebView url={PAGE_URL} accessibilityLabel="Page" onLoad={jest.fn()} onError={jest.fn()} />);
  const isAllowed = screen.getByLabelText('Page').props.onShouldStartLoadWithRequest({ url });
  return { isAllowed, openedUrls: openUrl.mock.calls.flat() };
}

test('a fragment of the page stays in the WebView', () => {
  expect(requestNavigation(`${PAGE_URL}#album`)).toEqual({ isAllowed: true, openedUrls: [] });
});

test.each(['https://maps.test/?q=rink', 'https://advent.test/api/album-files/signed.pdf'])(
  '%s opens in the system browser',
  (url) => {
    expect(requestNavigation(url)).toEqual({ isAllowed: false, openedUrls: [url] });
  },
);
