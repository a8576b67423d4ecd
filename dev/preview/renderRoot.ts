import type { ReactElement } from 'react'
import { createRoot, type Root } from 'react-dom/client'

export function renderRoot(element: ReactElement): Root {
  const container = document.getElementById('root')
  if (container === null) throw new Error('The page has no #root element')
  const root = createRoot(container)
  root.render(element)
  return root
}
