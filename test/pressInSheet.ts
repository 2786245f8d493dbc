import { fireEvent, within } from '@testing-library/react-native';
import { advanceTime, screen } from './renderApp';

/** Presses a button in the sheet titled `sheetTitle`, when the screen behind it has one of the same name. */
export async function pressInSheet(sheetTitle: string, name: string) {
  fireEvent.press(within(await screen.findByLabelText(sheetTitle)).getByRole('button', { name }));
  await advanceTime(0);
}
