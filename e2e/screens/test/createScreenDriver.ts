import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

const PRESSABLE_ROLES = /^(button|tab|radio|checkbox|link|switch)$/;

type TextMatch = string | RegExp;

/** Returns Testing Library's queries and user actions, limited to the view with `testId`. */
export function createScreenDriver(testId: string) {
  const queries = within(screen.getByTestId(testId));

  /** Of several matches it presses the last, since a dialog renders after the screen below it. */
  async function pressRole(role: TextMatch, name: TextMatch) {
    const matches = await queries.findAllByRole(role, { name, disabled: false });
    await act(async () => fireEvent.press(matches.at(-1)));
  }

  return {
    ...queries,
    /** Waits for an enabled control with the accessible name or text `name`, and presses it. */
    press: (name: TextMatch) => pressRole(PRESSABLE_ROLES, name),
    openTab: (name: TextMatch) => pressRole('tab', name),
    async fillField(label: TextMatch, text: string) {
      const field = await queries.findByLabelText(label);
      await act(async () => fireEvent.changeText(field, text));
    },
    waitForRemoval: (text: TextMatch) =>
      waitFor(() => expect(queries.queryAllByText(text).length).toBe(0)),
    /** The toast library keeps one host per process, so this looks on every phone. */
    findToast: (text: TextMatch) => screen.findByText(text),
  };
}
