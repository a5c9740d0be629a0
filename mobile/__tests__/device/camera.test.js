import {BOTH, boot, phone, testingLibrary} from './boot';

const PHOTO = {base64: 'cGl4ZWxz', type: 'image/jpg', width: 1600, height: 1200};

afterEach(() => jest.restoreAllMocks());

describe.each(BOTH)('on %s', os => {
  beforeEach(() => {
    boot(os);
    // Jest resolves platform files as for iOS.
    jest.doMock('../../src/device/useQrOutput', () =>
      jest.requireActual(`../../src/device/useQrOutput.${os}.js`),
    );
  });

  function openScanner() {
    const {QrCamera} = require('../../src/device/QrCamera');
    const codes = [];
    const camera = active => <QrCamera active={active} onCode={code => codes.push(code)} />;
    const {rerender} = testingLibrary().render(camera(true));
    return {codes, setActive: active => rerender(camera(active))};
  }

  async function cameraAccess() {
    const {renderHook, act} = testingLibrary();
    const {result} = renderHook(require('../../src/device/QrCamera').useCameraAccess);
    await act(async () => {});
    return result;
  }

  test('a code is read once, and again after coming back to the scanner', () => {
    const {codes, setActive} = openScanner();
    phone.scan('leg press');
    phone.scan('its neighbour');
    setActive(false);
    phone.scan('while away');
    setActive(true);
    phone.scan('leg press');
    expect(codes).toEqual(['leg press', 'leg press']);
  });

  test("after a foreign code the gym's own can be read", () => {
    const {codes} = openScanner();
    phone.scan('foreign');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2000);
    phone.scan('foreign');
    phone.scan('leg press');
    expect(codes).toEqual(['foreign', 'leg press']);
  });

  test('the camera stops in the background', () => {
    const {codes} = openScanner();
    testingLibrary().act(() => phone.background());
    phone.scan('leg press');
    expect(codes).toEqual([]);
  });

  test('access goes from a question to a refusal to a grant in the settings', async () => {
    const {act} = testingLibrary();
    phone.permissions.camera = 'ask';
    phone.answers.camera = 'denied';
    const access = await cameraAccess();
    expect(access.current.status).toBe('ask');
    await act(() => access.current.request());
    expect(access.current.status).toBe('denied');
    await access.current.openSettings();
    expect(phone.openedSettings).toEqual(['app']);
    phone.permissions.camera = 'granted';
    act(() => phone.foreground());
    expect(access.current.status).toBe('granted');
  });

  test('a device without a camera says so and does not crash', async () => {
    phone.hasCamera = false;
    expect((await cameraAccess()).current.status).toBe('none');
    expect(openScanner).not.toThrow();
  });

  const pickPhoto = source => require('../../src/device/photos').pickPhoto(source);

  test('taking a photo asks for the camera first, and gives the bytes', async () => {
    phone.permissions.camera = 'ask';
    phone.photo = PHOTO;
    expect(await pickPhoto('camera')).toEqual({
      dataUri: 'data:image/jpeg;base64,cGl4ZWxz',
      type: 'image/jpeg',
    });
  });

  test('a cancelled picker gives null', async () => {
    expect(await pickPhoto('library')).toBeNull();
  });

  test.each([
    [{permissions: {camera: 'denied'}}, /Allow the camera/],
    [{hasCamera: false}, /no camera/],
    [{photo: {...PHOTO, width: 4032}}, /could not be read/],
  ])('a photo is refused with a reason when %j', async (state, message) => {
    Object.assign(phone, state);
    await expect(pickPhoto('camera')).rejects.toThrow(message);
  });
});
