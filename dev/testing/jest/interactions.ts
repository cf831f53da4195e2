import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function pressSegment(name) {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

export async function openTab(title) {
  await fireEventAsync.press(await screen.findByLabelText(`${title} tab`));
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Opens a date, record or iOS select field. Its accessible name is "<label>, <value>". */
export function openPicker(label) {
  return pressButton(new RegExp(`^${label}, `));
}

export async function pickDate(label, date) {
  await openPicker(label);
  await fillField('Selected date', date);
}

/** Chooses the option whose value, not label, is `value`. */
export async function selectOption(label, value) {
  if (Platform.OS === 'ios') await openPicker(label);
  await fireEventAsync((await screen.findAllByLabelText(label)).at(-1), 'valueChange', value);
  if (Platform.OS === 'ios') await pressButton('Done');
}
