import type { DocumentPicker, ShareSheet } from '@/services/documents'

interface ShareSheetStandIn extends ShareSheet {
  sharedFiles: { fileName: string; json: string }[]
}

export function createShareSheetStandIn(): ShareSheetStandIn {
  const sharedFiles: ShareSheetStandIn['sharedFiles'] = []
  return {
    sharedFiles,
    async shareJsonFile(fileName, json) {
      sharedFiles.push({ fileName, json })
      return 'shared'
    },
  }
}

interface DocumentPickerStandIn extends DocumentPicker {
  /** The file that the user picks; null cancels. */
  file: { fileName: string; text: string } | null
}

export function createDocumentPickerStandIn(): DocumentPickerStandIn {
  const documentPicker: DocumentPickerStandIn = {
    file: null,
    async pickJsonFile(maxSizeBytes) {
      if (documentPicker.file === null) return { status: 'cancelled' }
      const { fileName, text } = documentPicker.file
      const bytes = new TextEncoder().encode(text)
      return bytes.length > maxSizeBytes
        ? { status: 'tooLarge', fileName, sizeBytes: bytes.length }
        : { status: 'picked', fileName, bytes }
    },
  }
  return documentPicker
}
