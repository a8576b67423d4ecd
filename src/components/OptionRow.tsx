import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import type { ReactElement } from 'react'
import { Icon } from './Icon'
import { ListRow, type ListRowProps } from './ListRow'

interface OptionRowProps extends Omit<
  ListRowProps,
  'icon' | 'hasIconTile' | 'leading' | 'role'
> {
  isSelected: boolean
  onPress(): void
  role?: 'radio' | 'checkbox'
}

const ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
}

export function OptionRow({
  isSelected,
  role = 'radio',
  ...rowProps
}: OptionRowProps): ReactElement {
  return (
    <ListRow
      titleWeight="medium"
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      leading={
        <Icon
          icon={ICONS[role][isSelected ? 'selected' : 'unselected']}
          size={22}
          color={isSelected ? 'accent' : 'outline'}
        />
      }
    />
  )
}
