import { render, screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import { CenteredMessage } from './CenteredMessage'

it('starts each Japanese sentence on a new line, but not before a closing bracket', () => {
  render(
    <CenteredMessage>「頭痛。」を削除します。元に戻せません。</CenteredMessage>
  )

  expect(screen.getByText(/頭痛/).props.children).toBe(
    '「頭痛。」を削除します。\n元に戻せません。'
  )
})
