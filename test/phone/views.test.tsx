import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { injectJavaScript } from 'react-native-webview';
import { i18n } from '@domain/text';
import { DateInput } from '@native/DateInput';
import { InkPad } from '@native/InkPad';
import { PdfPage } from '@native/PdfPage';
import { SignOnBrowser } from '@native/SignOnBrowser';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const webView = () => screen.getByTestId('web-view').props;
const withText = element =>
  render(<I18nextProvider i18n={i18n}>{element}</I18nextProvider>);

afterEach(() => jest.useRealTimers());

test('a PDF page is one fixed page that trusts no certificate, and reports its outcome', async () => {
  const [onRendered, onError] = [jest.fn(), jest.fn()];
  await render(
    <PdfPage
      file={{ uri: 'file:///book.pdf', sizeBytes: 1 }}
      page={7}
      width={300}
      height={400}
      onRendered={onRendered}
      onError={onError}
    />,
  );
  const [{ props }] = screen.root.children;
  expect(props).toMatchObject({
    source: { uri: 'file:///book.pdf' },
    page: 7,
    singlePage: true,
    spacing: 0,
    trustAllCerts: false,
  });
  props.onLoadComplete(1, '/book.pdf');
  props.onError(new Error('Load pdf failed'));
  expect(onRendered).toHaveBeenCalledWith();
  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});

test('quick handwriting hands over each stroke once and whole, and clears only in a pause', async () => {
  jest.useFakeTimers();
  const onStroke = jest.fn();
  await render(<InkPad color="red" strokeWidth={2} onStroke={onStroke} />);
  const send = (...messages) =>
    act(() =>
      messages.forEach(data => webView().onMessage({ nativeEvent: { data } })),
    );
  const strokes = (...lengths) =>
    JSON.stringify(
      lengths.map(length => ({
        points: Array.from({ length }, (_, x) => ({ x, y: 0, time: 1 })),
      })),
    );

  await send('BEGIN', 'END', 'BEGIN', strokes(2, 1));
  jest.advanceTimersByTime(5000);
  expect(injectJavaScript).not.toHaveBeenCalledWith('clearSignature();true;');
  await send('END', strokes(2, 3));
  jest.advanceTimersByTime(5000);
  expect(injectJavaScript).toHaveBeenLastCalledWith('clearSignature();true;');
  await send('CLEAR', 'BEGIN', 'END', strokes(1));

  expect(onStroke.mock.calls.map(([points]) => points.length)).toEqual([
    2, 3, 1,
  ]);
});

test('the sign-on browser stops at the exact redirect address, once', async () => {
  const [onRedirect, onError] = [jest.fn(), jest.fn()];
  await render(
    <SignOnBrowser
      url="https://id.test/auth"
      redirectUri="https://app.test/done"
      onRedirect={onRedirect}
      onError={onError}
    />,
  );
  expect(
    webView().onShouldStartLoadWithRequest({
      url: 'https://app.test/done-elsewhere?code=0',
    }),
  ).toBe(true);
  webView().onError();
  expect(
    webView().onShouldStartLoadWithRequest({
      url: 'https://app.test/done?code=1',
    }),
  ).toBe(false);
  webView().onNavigationStateChange({ url: 'https://app.test/done?code=1' });
  webView().onError();
  expect(onRedirect.mock.calls).toEqual([['https://app.test/done?code=1']]);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('on iOS a date changes on Done, and not when the sheet is closed', async () => {
  const onChange = jest.fn();
  await withText(
    <DateInput
      mode="date"
      label="Check-in"
      value="2027-05-31"
      onChange={onChange}
    />,
  );
  for (const ending of ['Close', 'Done']) {
    await fireEvent.press(
      screen.getByRole('button', { name: 'Check-in: Mon 31 May 2027' }),
    );
    await fireEvent(
      screen.getByTestId('date-picker'),
      'valueChange',
      {},
      new Date('2027-06-01T12:00Z'),
    );
    await fireEvent.press(screen.getByRole('button', { name: ending }));
  }
  expect(onChange.mock.calls).toEqual([['2027-06-01']]);
});

test('on Android a time is picked in a dialog, in no local zone', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  await withText(
    <DateInput mode="time" label="Start" value="" onChange={onChange} />,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Start: Time' }));
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  expect(dialog).toMatchObject({ mode: 'time', timeZoneName: 'UTC' });
  await act(() => dialog.onValueChange({}, new Date('2027-03-14T02:30Z')));
  expect(onChange.mock.calls).toEqual([['02:30']]);
});
