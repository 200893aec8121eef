import {Platform} from 'react-native';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {DatePicker} from '../../src/platform/components/date_picker';
import {Menu} from '../../src/platform/components/menu';
import {Pdf} from '../../src/platform/components/pdf';
import {Video} from '../../src/platform/components/video';
import {WebPlayer} from '../../src/platform/components/web_player';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('@react-native-menu/menu', () => ({MenuView: 'MenuView'}));
jest.mock('react-native-pdf', () => 'NativePdf');
jest.mock('react-native-video', () => 'NativeVideo');
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const PLAYER_URL = 'https://www.youtube.com/embed/aqz-KE-bpKQ?autoplay=1';

function renderNativeProps(element) {
  return render(element).root.props;
}

describe('Menu', () => {
  test('passes the state of each action on', () => {
    const action = {id: '0', title: 'Delete', isChecked: true, isDestructive: true};
    expect(renderNativeProps(<Menu actions={[action]} />).actions).toEqual([
      {id: '0', title: 'Delete', state: 'on', attributes: {destructive: true, disabled: false}},
    ]);
  });

  test('reports the id of the pressed action', () => {
    const onSelect = jest.fn();
    renderNativeProps(<Menu actions={[]} onSelect={onSelect} />).onPressAction({
      nativeEvent: {event: '2'},
    });
    expect(onSelect).toHaveBeenCalledWith('2');
  });
});

test('DatePicker reports the picked date', () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2025, 2, 14);
  render(
    <DatePicker
      mode="date"
      value={new Date(2025, 2, 12)}
      onChange={onChange}
      accessibilityLabel="Date"
    />,
  );
  const getPickerProps = Platform.select({
    ios: () => screen.getByLabelText('Date').props,
    android() {
      fireEvent.press(screen.getByLabelText('Date, Mar 12, 2025'));
      return DateTimePickerAndroid.open.mock.lastCall[0];
    },
  });
  getPickerProps().onValueChange({nativeEvent: {timestamp: pickedDate.getTime()}}, pickedDate);
  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

describe('Pdf', () => {
  test("a path with a percent sign survives the library's decoding", () => {
    const {source} = renderNativeProps(<Pdf uri="file:///assets/50%2520%20a.pdf" />);
    const path = decodeURIComponent(source.uri.replace('file://', ''));
    expect(Platform.OS === 'ios' ? decodeURIComponent(path) : path).toBe('/assets/50%20 a.pdf');
  });

  test('reports the page count', () => {
    const onLoad = jest.fn();
    renderNativeProps(<Pdf uri="file:///a.pdf" onLoad={onLoad} />).onLoadComplete(3, '/a.pdf', {});
    expect(onLoad).toHaveBeenCalledWith(3);
  });
});

test('Video reports a file that cannot be played', () => {
  const onError = jest.fn();
  renderNativeProps(<Video uri="file:///a.mp4" onError={onError} />).onError({
    error: {code: -11828},
  });
  expect(onError).toHaveBeenCalled();
});

test('Video reports the duration and the position in seconds', () => {
  const [onLoad, onProgress] = [jest.fn(), jest.fn()];
  const nativeProps = renderNativeProps(
    <Video uri="file:///a.mp3" onLoad={onLoad} onProgress={onProgress} />,
  );
  nativeProps.onLoad({currentTime: 0, duration: 90});
  nativeProps.onProgress({currentTime: 12.5, playableDuration: 90, seekableDuration: 90});
  expect([onLoad.mock.lastCall, onProgress.mock.lastCall]).toEqual([[90], [12.5]]);
});

describe('WebPlayer', () => {
  test('identifies the app to the player', () => {
    expect(renderNativeProps(<WebPlayer uri={PLAYER_URL} />).source).toEqual({
      uri: PLAYER_URL,
      headers: {Referer: 'https://app.larch.notes'},
    });
  });

  test.each([
    [{url: PLAYER_URL, isTopFrame: true}, true],
    [{url: 'about:blank', isTopFrame: false}, true],
    [{url: 'https://www.youtube.com/watch?v=aqz-KE-bpKQ', isTopFrame: true}, false],
    [{url: 'intent://watch'}, false],
  ])('allows the request %j: %s', (request, expected) => {
    const {onShouldStartLoadWithRequest} = renderNativeProps(<WebPlayer uri={PLAYER_URL} />);
    expect(onShouldStartLoadWithRequest(request)).toBe(expected);
  });

  test.each(['onError', 'onHttpError'])('reports %s as a failure', eventName => {
    const onError = jest.fn();
    renderNativeProps(<WebPlayer uri={PLAYER_URL} onError={onError} />)[eventName]({
      nativeEvent: {},
    });
    expect(onError).toHaveBeenCalled();
  });
});
