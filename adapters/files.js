import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// On Android the receiving app can still be reading after the sheet closes.
const DELETION_DELAY_MS = Platform.OS === 'android' ? 5 * 60 * 1000 : 0;

let deletionTimer;

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

function deleteExports() {
  clearTimeout(deletionTimer);
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/** Offers `text` in the share sheet as a temporary UTF-8 file called `name`. */
async function shareCsv({ name, text }) {
  deleteExports();
  const file = new File(getExportDirectory(), name);
  try {
    file.create({ intermediates: true });
    // Bytes, because a native string conversion may drop the byte order mark.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  } finally {
    deletionTimer = setTimeout(deleteExports, DELETION_DELAY_MS);
  }
}

export default { shareCsv, deleteExports };
