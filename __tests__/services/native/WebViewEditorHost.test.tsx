import { runInNewContext } from 'node:vm';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebViewEditorHost } from '../../../src/services/native/WebViewEditorHost';

const mockWebView = { injectJavaScript: jest.fn(), requestFocus: jest.fn() };

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView: function WebViewMock({ ref, ...props }) {
      useImperativeHandle(ref, () => mockWebView);
      return <View testID="web-view" {...props} />;
    },
  };
});
jest.mock('../../../editor/generated/page', () => ({ EDITOR_PAGE_HTML: '' }));

function renderHost() {
  const props = {
    ref: createRef(),
    onMessage: jest.fn(),
    onTerminate: jest.fn(),
  };
  render(<WebViewEditorHost {...props} />);
  return { ...props, webView: screen.getByTestId('web-view') };
}

describe('WebViewEditorHost', () => {
  it('delivers a message with quotes and line breaks unchanged', () => {
    const message = JSON.stringify({ title: '"); it\'s `a`\n\\ \u2028 😀' });
    const receiveHostMessage = jest.fn();

    renderHost().ref.current.postMessage(message);

    runInNewContext(mockWebView.injectJavaScript.mock.lastCall[0], {
      window: { receiveHostMessage },
    });
    expect(receiveHostMessage).toHaveBeenCalledWith(message);
  });

  it("passes on the page's messages", () => {
    const { webView, onMessage } = renderHost();

    fireEvent(webView, 'message', {
      nativeEvent: { data: '{"type":"ready"}' },
    });

    expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'calls onTerminate on %s',
    eventName => {
      const { webView, onTerminate } = renderHost();

      fireEvent(webView, eventName);

      expect(onTerminate).toHaveBeenCalledTimes(1);
    },
  );

  it('loads no address but its own page', () => {
    const { onShouldStartLoadWithRequest } = renderHost().webView.props;

    expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(
      false,
    );
  });
});
