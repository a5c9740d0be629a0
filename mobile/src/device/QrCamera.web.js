// In a browser the member types the machine's number.
const NO_CAMERA = {status: 'none', request: async () => false, openSettings: () => {}};

export const useCameraAccess = () => NO_CAMERA;
export const QrCamera = () => null;
