import { device, nextPick } from '../device';

export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible' };
export const requestCameraPermissionsAsync = async () => device.permissions.camera;
export const launchCameraAsync = () => nextPick();
export const launchImageLibraryAsync = () => nextPick('library');

export async function getPendingResultAsync() {
  const assets = device.pendingPhotos;
  device.pendingPhotos = null;
  return assets && { canceled: false, assets };
}
