import './library-doubles.cjs';
import * as fs from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import * as Sentry from '@sentry/react-native';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import JailMonkey from 'jail-monkey';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import Config from 'react-native-config';
import { isLocationEnabled } from 'react-native-device-info';
import Geolocation from 'react-native-geolocation-service';
import ImagePicker from 'react-native-image-crop-picker';
import Marker from 'react-native-image-marker';
import * as Keychain from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import * as Permissions from 'react-native-permissions';
import Share from 'react-native-share';
import { usePhotoOutput } from 'react-native-vision-camera';
import {
  createNativePlatform,
  registerHeadlessTurn,
} from '../../src/platform/native';

const bytesOf = text => new TextEncoder().encode(text);
const propsOf = type => screen.UNSAFE_getByType(type).props;
let platform;
let field;

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  Config.API_URL = 'https://api.example';
  fs.exists.mockResolvedValue(true);
  fs.stat.mockResolvedValue({ size: 10 });
  platform = createNativePlatform();
  field = platform.field;
});

describe('the camera', () => {
  async function shoot() {
    usePhotoOutput.mockReturnValue({
      capturePhotoToFile: async () => ({ filePath: '/caches/raw.jpg' }),
    });
    const camera = createRef();
    render(<field.CameraView ref={camera} active />);
    return camera.current.capture({ stamp: 'here\nnow', longEdgePx: 1600 });
  }

  it('hands over the upright, shrunk, stamped JPEG and deletes the original', async () => {
    Marker.markText.mockResolvedValue({ uri: 'file:///caches/stamped.jpg' });
    const photo = await shoot();

    expect(usePhotoOutput.mock.calls[0][0].containerFormat).toBe('jpeg');
    expect(Marker.markText.mock.calls[0][0]).toMatchObject({
      backgroundImage: { src: { uri: 'file:///caches/raw.jpg' } },
      maxSize: 1600,
      saveFormat: 'jpg',
      watermarkTexts: [{ text: 'here\nnow' }],
    });
    await photo.discard();
    expect(fs.unlink.mock.calls.flat()).toEqual([
      '/caches/raw.jpg',
      '/caches/stamped.jpg',
    ]);
  });

  it('deletes the original when stamping fails', async () => {
    Marker.markText.mockRejectedValue(new Error('No memory'));
    await expect(shoot()).rejects.toThrow('No memory');
    expect(fs.unlink).toHaveBeenCalledWith('/caches/raw.jpg');
  });
});

describe('location', () => {
  it('watches at full accuracy and maps each fix', () => {
    Geolocation.watchPosition.mockReturnValue(7);
    const onFix = jest.fn();
    const stop = field.gps.watch(onFix, jest.fn());
    const [report, , options] = Geolocation.watchPosition.mock.calls[0];
    report({
      coords: { latitude: 30, longitude: 76, accuracy: 12 },
      timestamp: 5,
      mocked: true,
    });
    stop();

    expect(options).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
      showLocationDialog: false,
    });
    expect(onFix).toHaveBeenCalledWith({
      lat: 30,
      lon: 76,
      accuracyM: 12,
      fixedAt: 5,
      mocked: true,
    });
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
  });

  it.each([
    [1, true, 'denied'],
    [2, true, 'unavailable'],
    [2, false, 'switched_off'],
  ])(
    'reads error %i with location on: %s as %s',
    async (code, enabled, fault) => {
      isLocationEnabled.mockResolvedValue(enabled);
      const reported = new Promise(resolve =>
        field.gps.watch(jest.fn(), resolve),
      );
      Geolocation.watchPosition.mock.calls[0][1]({ code });
      expect(await reported).toBe(fault);
    },
  );

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'blocked', 'blocked'],
  ])(
    "reads Android's fine %s and coarse %s as %s",
    async (fine, coarse, state) => {
      const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } =
        Permissions.PERMISSIONS.ANDROID;
      Permissions.requestMultiple.mockResolvedValueOnce({
        [ACCESS_FINE_LOCATION]: fine,
        [ACCESS_COARSE_LOCATION]: coarse,
      });
      expect(await field.permissions.request('location')).toBe(state);
    },
  );

  it('asks for one permission at a time', async () => {
    let answer;
    Permissions.requestMultiple.mockReturnValueOnce(
      new Promise(resolve => (answer = resolve)),
    );
    const asked = ['camera', 'location'].map(field.permissions.request);
    await waitFor(() => expect(Permissions.requestMultiple).toHaveBeenCalled());
    expect(Permissions.requestMultiple).toHaveBeenCalledTimes(1);
    answer({});
    await Promise.all(asked);
    expect(Permissions.requestMultiple).toHaveBeenCalledTimes(2);
  });

  it("reads iOS's reduced accuracy as approximate", async () => {
    Platform.OS = 'ios';
    Permissions.checkLocationAccuracy.mockResolvedValueOnce('reduced');
    expect(await field.permissions.check('location')).toBe('approximate');
  });
});

describe('files', () => {
  it('gives null for a cancelled picker, and fails for a copy that failed', async () => {
    ImagePicker.openPicker.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await field.pickers.pickImage()).toBeNull();
    expect(await field.pickers.pickFile()).toBeNull();

    pick.mockResolvedValue([{ uri: 'content://bill', name: 'bill.pdf' }]);
    keepLocalCopy.mockResolvedValue([{ status: 'error' }]);
    await expect(field.pickers.pickFile()).rejects.toThrow(
      'could not be copied',
    );
  });

  it('measures a picked file itself, and never reads past its end', async () => {
    pick.mockResolvedValue([{ uri: 'content://bill', name: null, size: null }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///caches/picked' },
    ]);
    fs.read.mockResolvedValue('aGk=');
    const file = await field.pickers.pickFile();

    expect([...(await file.read(8, 100))]).toEqual([...bytesOf('hi')]);
    expect(await file.read(10, 100)).toHaveLength(0);
    expect(fs.read.mock.calls).toEqual([['/caches/picked', 2, 8, 'base64']]);
  });

  it("deletes the gallery picker's copies and never the user's picture", async () => {
    ImagePicker.openPicker.mockResolvedValue({
      path: 'file:///sdcard/DCIM/card.jpg',
    });
    fs.readDir.mockResolvedValue(
      ['copy.jpg', 'WebView'].map(name => ({ name, path: `/caches/${name}` })),
    );
    await (await field.pickers.pickImage()).discard();
    expect(fs.unlink.mock.calls).toEqual([['/caches/copy.jpg']]);
  });

  it('keeps evidence out of caches and backups', async () => {
    await field.folder.append('a1', bytesOf('hi'));
    expect(fs.mkdir).toHaveBeenCalledWith('/documents/evidence', {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(fs.appendFile).toHaveBeenCalledWith(
      '/documents/evidence/a1',
      'aGk=',
      'base64',
    );
  });

  it('shares from the cache, whatever the name holds', async () => {
    await platform.handover.shareFile({
      name: '../x/y.csv',
      mime: 'text/csv',
      bytes: bytesOf('a'),
    });
    expect(Share.open.mock.calls[0][0].url).toMatch(
      /^file:\/\/\/caches\/[\w-]+\/\.\._x_y\.csv$/,
    );
  });
});

describe('secrets', () => {
  it('tells an absent secret from an unreadable one', async () => {
    Keychain.getGenericPassword
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce(new Error('Locked'));
    expect(await platform.keystore.getItem('key')).toBeNull();
    await expect(platform.keystore.getItem('key')).rejects.toThrow('Locked');
  });

  it('keeps a secret on this device alone, and fails when it was not stored', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);
    await expect(platform.keystore.setItem('key', 'secret')).rejects.toThrow(
      'did not store',
    );
    expect(Keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
      service: 'com.doorproof.app.key',
      accessible: 'this device only',
    });
  });

  it('never opens the store without encryption', async () => {
    createMMKV.mockReturnValue({ isEncrypted: false });
    await expect(field.store.open('')).rejects.toThrow('32 characters');
    await expect(field.store.open('k'.repeat(32))).rejects.toThrow(
      'without encryption',
    );
  });

  it('decrypts only with the same associated data', () => {
    const { crypto } = field;
    const input = {
      key: crypto.randomBytes(32),
      nonce: crypto.randomBytes(12),
      associatedData: bytesOf('0'),
    };
    const data = crypto.encrypt({ ...input, data: bytesOf('door') });
    expect([...crypto.decrypt({ ...input, data })]).toEqual([
      ...bytesOf('door'),
    ]);
    expect(() =>
      crypto.decrypt({ ...input, data, associatedData: bytesOf('1') }),
    ).toThrow();
  });

  it('lets no customer data into a crash report', () => {
    const name = 'Zoravar Markedname';
    const options = Sentry.init.mock.calls[0][0];
    const frame = { function: 'submit', lineno: 4, vars: { name } };
    const sent = options.beforeSend({
      message: name,
      user: { name },
      extra: { name },
      request: { url: `/geocode?q=${name}` },
      breadcrumbs: [{ message: name }],
      exception: {
        values: [
          { type: 'TypeError', value: name, stacktrace: { frames: [frame] } },
        ],
      },
    });

    expect(options).toMatchObject({ enabled: false, enableNative: false });
    expect(JSON.stringify(sent)).not.toContain('Markedname');
    expect(sent.exception.values).toEqual([
      {
        type: 'TypeError',
        stacktrace: { frames: [{ function: 'submit', lineno: 4 }] },
      },
    ]);
  });
});

describe('the network and the device', () => {
  it('refuses an address without TLS in a release build', () => {
    const release = jest.replaceProperty(globalThis, '__DEV__', false);
    Config.API_URL = 'http://api.example';
    expect(createNativePlatform).toThrow('https://');
    release.restore();
  });

  it('sends bytes as a typed data: URI', () => {
    const form = { append: jest.fn() };
    platform.http.appendFile(form, bytesOf('hi'), 'piece');
    const type = 'application/octet-stream';
    expect(form.append).toHaveBeenCalledWith('file', {
      uri: `data:${type};base64,aGk=`,
      name: 'piece',
      type,
    });
  });

  it('follows the link without probing anyone', () => {
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
      false,
    );
    NetInfo.addEventListener.mock.calls[0][0]({ isConnected: false });
    expect(platform.online.get()).toBe(false);
  });

  it('reports a new link, and not each change in its strength', () => {
    const [[report]] = NetInfo.addEventListener.mock.calls;
    const heard = [];
    platform.online.subscribe(online => heard.push(online));
    for (const type of ['wifi', 'wifi', 'cellular', 'none', 'wifi', 'wifi']) {
      report({ type, isConnected: type !== 'none' });
    }
    expect(heard).toEqual([true, false, true]);
  });

  it('finishes a background turn that failed', async () => {
    registerHeadlessTurn(() => Promise.reject(new Error('Failed')));
    const run = BackgroundFetch.registerHeadlessTask.mock.calls[0][0];
    await expect(run({ taskId: 't1' })).rejects.toThrow('Failed');
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('t1');
  });

  it('carries on when the root check throws', () => {
    JailMonkey.isJailBroken.mockImplementation(() => {
      throw new Error('Not linked');
    });
    expect(platform.device.isRooted()).toBe(false);
  });

  it('hands a written address to the maps app as text', async () => {
    await platform.handover.directions('#12, A&B Road');
    expect(Linking.openURL).toHaveBeenCalledWith(
      'geo:0,0?q=%2312%2C%20A%26B%20Road',
    );
  });
});

describe('views', () => {
  it('deletes the plaintext of a PDF when its preview closes', async () => {
    render(
      <platform.PdfView bytes={bytesOf('%PDF-1.7')} onError={jest.fn()} />,
    );
    const { source } = await waitFor(() => propsOf('PdfRendererView'));
    screen.unmount();
    await waitFor(() =>
      expect(`file://${fs.unlink.mock.calls[0][0]}`).toBe(source),
    );
  });

  it('does not preview a PDF that has a password', () => {
    const onError = jest.fn();
    render(
      <platform.PdfView
        bytes={bytesOf('%PDF-1.7 /Encrypt 5 0 R')}
        onError={onError}
      />,
    );
    expect(onError).toHaveBeenCalled();
    expect(fs.writeFile).not.toHaveBeenCalled();
  });

  it('shows the bundled map page and lets it go nowhere', async () => {
    fs.existsAssets.mockImplementation(async path => path === 'map/page.html');
    fs.readFileAssets.mockResolvedValue('<p>Map</p>');
    render(<platform.map.Frame label="Map" />);
    const page = await waitFor(() => propsOf('WebView'));

    expect(page.source).toEqual({ html: '<p>Map</p>' });
    expect(
      page.onShouldStartLoadWithRequest({ url: 'https://elsewhere.example' }),
    ).toBe(false);
    expect(await platform.map.readPackFile('9/9/9.mvt')).toBeNull();
  });

  it('gives the day that was picked, also just after midnight', () => {
    const onChange = jest.fn();
    render(
      <platform.DatePicker
        label="Due date"
        value="2031-02-01"
        onChange={onChange}
      />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Due date' }));
    act(() =>
      propsOf('DateTimePicker').onValueChange({}, new Date(2031, 1, 14, 0, 5)),
    );
    expect(onChange).toHaveBeenCalledWith('2031-02-14');
  });
});
