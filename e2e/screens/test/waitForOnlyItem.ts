import { waitFor } from '@testing-library/react-native';

/** Waits until a fake has recorded exactly one element in `items`, and returns it. */
export async function waitForOnlyItem<Item>(items: Item[]) {
  await waitFor(() => expect(items).toHaveLength(1));

  return items[0];
}
