import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ListRow } from '@/components/ListRow'

interface SettingsRowProps {
  icon: LucideIcon
  title: string
  value?: string
  onPress(): void
}

/** A row that opens a screen or a sheet. */
export function SettingsRow(props: SettingsRowProps): ReactElement {
  return <ListRow hasIconTile hasChevron {...props} />
}
