import type { LinePosition } from '@/features/noteEditing/editSection'
import type { Preset } from '@/types/preset'
import type { SoapKey } from '@/types/soap'

/** The sheet or dialog that is open over Note Result. */
export type ActiveSheet =
  | { kind: 'menu' | 'label' | 'delete' | 'undo' | 'omissions' }
  | { kind: 'resummarise'; pickedPreset?: Preset }
  | { kind: 'evidence' | 'editLine'; position: LinePosition }
  | { kind: 'editSection'; soapKey: SoapKey }
  | { kind: 'turn'; segmentIndex: number }

/** Replaces the open sheet; null closes it. */
export type ShowSheet = (sheet: ActiveSheet | null) => void
