export const biometryName = async () => null;
export const enableGate = async () => false;
export const disableGate = async () => {};
export const promptGate = async () => 'unavailable';
