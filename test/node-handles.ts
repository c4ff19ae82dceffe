/** Jest has no native views, and a bottom sheet warns when its ScrollView has no node handle. */
export function stubNodeHandles() {
  jest
    .spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue((component: unknown) => (component ? 1 : null));
}
