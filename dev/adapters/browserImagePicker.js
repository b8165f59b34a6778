import { launchImageLibraryAsync } from 'expo-image-picker';

/** A browser's FormData takes the File itself, not a URI. */
async function pickImage() {
  const { canceled, assets } = await launchImageLibraryAsync();
  return canceled ? null : assets[0].file;
}

export default { pickImage };
