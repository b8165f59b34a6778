import createCallRecorder from './createCallRecorder';

/** A download takes the place of the share sheet. */
async function shareCsv({ name, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export default { shareCsv, deleteExports: createCallRecorder('deleteExports') };
