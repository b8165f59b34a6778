export default function createFakeFiles() {
  return {};
}
