import type { SoapKey } from '@/types/soap'

export type Side = 'left' | 'right'

/**
 * A reason to check a line. Each string is quoted from the masked line, or,
 * when its name starts with `spoken`, from the masked transcript.
 */
export type EvidenceFlag =
  /** `number` is, for example, `250` or `120/80`. */
  | { kind: 'numberNotSpoken'; number: string }
  /** The line has `100 mg` where `100 micrograms` was spoken. */
  | { kind: 'unitNotSpoken'; quantity: string; spokenQuantity: string }
  | { kind: 'drugNotSpoken'; drug: string }
  /** The line has `side` where only `spokenSide` was spoken. */
  | { kind: 'sideConflict'; side: Side; spokenSide: Side }
  /** With `isNegatedInNote`, the line denies a `finding` that was reported; otherwise the reverse. */
  | { kind: 'negationConflict'; finding: string; isNegatedInNote: boolean }
  /** The line gives `value` to the drug or measurement `subject`, but it was spoken of `spokenSubject`. */
  | {
      kind: 'valueMisattached'
      value: string
      subject: string
      spokenSubject: string
    }
  /** The line gives the patient a `finding` that was spoken only of `spokenRelative`. */
  | { kind: 'relativeFinding'; finding: string; spokenRelative: string }
  | { kind: 'unsupported' }

export interface LineEvidence {
  soapKey: SoapKey
  text: string
  flags: EvidenceFlag[]
  /** The turns behind the line, as ascending indexes into the transcript. */
  segmentIndexes: number[]
  /** Substrings of those turns' masked text to embolden. None holds a placeholder. */
  highlightTerms: string[]
}

/** Something that was spoken and is missing from the note. */
export interface Omission {
  kind: 'allergy' | 'medication' | 'vitalSign'
  soapKey: SoapKey
  /** A masked chart line, ready to add to the section. */
  text: string
  segmentIndex: number
}

export interface NoteEvidence {
  lines: LineEvidence[]
  omissions: Omission[]
}
