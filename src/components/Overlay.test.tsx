import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useState, type ReactNode } from 'react'
import { expect, it, vi } from 'vitest'
import { AppError } from '@/types/appError'
import { AppProviders } from './AppProviders'
import { Button } from './Button'
import { ErrorBoundary } from './ErrorBoundary'
import { OverlayHost } from './Overlay'
import { Sheet } from './Sheet'
import { TextField } from './TextField'
import { ToastHost } from './Toast'
import { useAsyncAction } from './useAsyncAction'

function renderInHosts(children: ReactNode) {
  render(
    <AppProviders language="en">
      <ToastHost>
        <OverlayHost>{children}</OverlayHost>
      </ToastHost>
    </AppProviders>
  )
}

const queryButton = (name: string) => screen.queryByRole('button', { name })
const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })))

function LabelEditor() {
  const [isOpen, setIsOpen] = useState(false)
  const [label, setLabel] = useState('')
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        title="Edit"
        hasUnsavedChanges={label !== ''}
        onClose={() => setIsOpen(false)}
      >
        <TextField label="Label" value={label} onChangeText={setLabel} />
      </Sheet>
    </>
  )
}

function FailingAction({ error }: { error: Error }) {
  const { run } = useAsyncAction(() => Promise.reject(error))
  return <Button label="Save" onPress={run} />
}

it('hides the screen from screen readers while a sheet is open', async () => {
  renderInHosts(<LabelEditor />)

  await pressButton('Open')
  expect(queryButton('Open')).toBeNull()
  await pressButton('Close')
  expect(queryButton('Open')).toBeOnTheScreen()
})

it('keeps typed text when the user declines to discard it', async () => {
  renderInHosts(<LabelEditor />)
  await pressButton('Open')
  fireEvent.changeText(screen.getByLabelText('Label'), 'Ticket 14')

  await pressButton('Close')
  await pressButton('Keep editing')

  expect(screen.getByDisplayValue('Ticket 14')).toBeOnTheScreen()
})

it('closes a sheet with typed text after Discard', async () => {
  renderInHosts(<LabelEditor />)
  await pressButton('Open')
  fireEvent.changeText(screen.getByLabelText('Label'), 'Ticket 14')

  await pressButton('Close')
  await pressButton('Discard')

  expect(screen.getAllByRole('button')).toEqual([queryButton('Open')])
})

it('explains a failed action without showing the text of its error', async () => {
  renderInHosts(<FailingAction error={new Error('Helen Okafor')} />)

  await pressButton('Save')

  expect(screen.getByRole('alert')).not.toHaveTextContent(/Helen/)
})

it('shows nothing for a cancelled action', async () => {
  renderInHosts(<FailingAction error={new AppError('cancelled', 'Aborted')} />)

  await pressButton('Save')

  expect(screen.queryByRole('alert')).toBeNull()
})

it('mounts a screen again on Reload after it threw', async () => {
  const consoleError = vi.spyOn(console, 'error').mockImplementation(() => {})
  let isBroken = true
  function UnstableScreen() {
    if (isBroken) throw new Error('Render failed')
    return <LabelEditor />
  }
  renderInHosts(
    <ErrorBoundary>
      <UnstableScreen />
    </ErrorBoundary>
  )

  isBroken = false
  await pressButton('Reload')

  expect(queryButton('Open')).toBeOnTheScreen()
  consoleError.mockRestore()
})
