import { act, fireEvent, screen } from '@testing-library/react-native'

/** Waits for the button, presses it, and lets the promises that are already due settle. */
export async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name })
  await act(async () => void fireEvent.press(button))
}
