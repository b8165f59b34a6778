export default function createFakeNotifications() {
  return { requestPermission: jest.fn(), dismissAll: jest.fn() };
}
