export default function createFakeFiles() {
  return { shareCsv: jest.fn(), deleteExports: jest.fn() };
}
