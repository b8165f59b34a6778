export default function createFakeNotifications() {
  let permission = { status: 'undetermined', granted: false };
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      permission = { status: 'granted', granted: true };
      return permission;
    }),
    dismissAll: jest.fn(),
  };
}
