import type { DocumentPicker, ShareSheet } from '@/services/documents'

/** Shares by downloading the file. */
export const browserShareSheet: ShareSheet = {
  async shareJsonFile(fileName, json) {
    const url = URL.createObjectURL(
      new Blob([json], { type: 'application/json' })
    )
    Object.assign(document.createElement('a'), {
      href: url,
      download: fileName,
    }).click()
    URL.revokeObjectURL(url)
    return 'shared'
  },
}

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: '.json,application/json',
  })
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]))
    input.addEventListener('cancel', () => resolve(undefined))
    input.click()
  })
}

export const browserDocumentPicker: DocumentPicker = {
  async pickJsonFile(maxSizeBytes) {
    const file = await chooseFile()
    if (!file) return { status: 'cancelled' }
    if (file.size > maxSizeBytes) {
      return { status: 'tooLarge', fileName: file.name, sizeBytes: file.size }
    }
    const bytes = new Uint8Array(await file.arrayBuffer())
    return { status: 'picked', fileName: file.name, bytes }
  },
}
