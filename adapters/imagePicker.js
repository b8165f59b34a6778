import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
} from 'expo-image-picker';

/**
 * Opens the system's picker, which needs no permission. Resolves to a file in
 * the form that React Native's FormData takes, or null when cancelled.
 */
async function pickImage() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // iOS then converts HEIC, which the server cannot decode, to JPEG.
    preferredAssetRepresentationMode: RepresentationMode.Compatible,
  });
  if (canceled) return null;
  const [{ uri, mimeType }] = assets;
  // Android refuses to send a part without a type. The server reads the bytes.
  return { uri, name: 'image', type: mimeType ?? 'application/octet-stream' };
}

export default { pickImage };
