import { describe, expect, it } from 'vitest'
import { createDictionaryStore } from '@/features/dictionary/dictionaryStore'
import { createPresetsStore } from '@/features/presets/presetsStore'
import { createSettingsStore } from '@/features/settings/settingsStore'
import { AppError } from '@/types/appError'
import { DEFAULT_PRESET, type Preset } from '@/types/preset'
import { buildTerms } from '../../../test/builders/buildTerms'
import { createTestRecordStore } from '../../../test/builders/createTestRecordStore'
import {
  createTestServices,
  type TestServices,
} from '../../../test/fakes/createTestServices'
import {
  MAX_FILE_SIZE_BYTES,
  getExportContents,
  type ExportContents,
} from './exportFile'
import { createImportExport } from './importExport'

const EDITED_DEFAULT: Preset = { ...DEFAULT_PRESET, instructions: 'Be brief.' }
const REVIEW: Preset = {
  id: 'review',
  name: 'Review',
  instructions: '',
  sections: ['A', 'P'],
  isDefault: false,
}
const CONTENTS: ExportContents = {
  terms: [
    { heard: 'HEARD 0', corrected: 'changed' },
    { heard: 'heard 1', corrected: 'corrected 1' },
    { heard: 'new', corrected: 'added' },
  ],
  presets: [{ name: 'Referral', instructions: '', sections: ['S'] }],
}

async function openStores(services = createTestServices()) {
  const recordStore = await createTestRecordStore(services)
  const settings = await createSettingsStore(recordStore)
  const dictionary = await createDictionaryStore({ services, recordStore })
  const presets = await createPresetsStore({ recordStore, settings })
  const importExport = createImportExport({
    services,
    settings,
    dictionary,
    presets,
  })
  return {
    ...{ services, settings, dictionary, presets, importExport },
    getEntries: () => ({
      terms: dictionary.getState().terms,
      presets: presets.getState().presets,
    }),
    pickFile(text: string) {
      services.documentPicker.file = { fileName: 'export.json', text }
      return importExport.pickImportFile()
    },
  }
}

async function openStoresWithEntries(termCount = 3) {
  const app = await openStores()
  await app.dictionary.getState().replaceTerms(buildTerms(termCount), 'earlier')
  await app.presets
    .getState()
    .stageImport({ importId: 'earlier', presets: [EDITED_DEFAULT, REVIEW] })
  app.presets.getState().adoptImport('earlier')
  return app
}

function failWritesFrom(
  { fileSystem }: TestServices,
  firstWriteNumber: number
) {
  const { writeFile } = fileSystem
  let writeNumber = 0
  fileSystem.writeFile = async (path, bytes) => {
    if (++writeNumber >= firstWriteNumber)
      throw new AppError('storageFull', 'The disk is full')
    return writeFile(path, bytes)
  }
}

describe('export', () => {
  it('is refused on the free tier', async () => {
    const { services, importExport } = await openStoresWithEntries()

    await expect(importExport.exportFile()).rejects.toMatchObject({
      code: 'fullAccessRequired',
    })

    expect(services.shareSheet.sharedFiles).toEqual([])
  })

  it('gives a new installation the same terms and presets', async () => {
    const source = await openStoresWithEntries()
    await source.settings.getState().updateSettings({ entitlement: 'full' })
    const target = await openStores()

    await source.importExport.exportFile()
    const file = await target.pickFile(
      source.services.shareSheet.sharedFiles[0]?.json ?? ''
    )
    await target.importExport.applyImport(file?.contents ?? CONTENTS, 'merge')

    expect(target.getEntries()).toMatchObject(
      getExportContents(buildTerms(3), [EDITED_DEFAULT, REVIEW])
    )
    expect(target.getEntries().presets[0]).toEqual(EDITED_DEFAULT)
  })
})

describe('picking a file', () => {
  it('counts the changes of both modes without making them', async () => {
    const { pickFile, getEntries } = await openStoresWithEntries()
    const entries = getEntries()

    const file = await pickFile(JSON.stringify(CONTENTS))

    expect(file?.previewByMode).toMatchObject({
      merge: {
        terms: { addedCount: 1, updatedCount: 1, removedCount: 0 },
        presets: { addedCount: 1, updatedCount: 0, removedCount: 0 },
      },
      replace: {
        terms: { addedCount: 1, updatedCount: 1, removedCount: 1 },
        presets: { addedCount: 1, updatedCount: 1, removedCount: 1 },
      },
    })
    expect(getEntries()).toEqual(entries)
  })

  it('refuses a file above 5 MB', async () => {
    const { pickFile } = await openStores()

    await expect(
      pickFile(' '.repeat(MAX_FILE_SIZE_BYTES + 1))
    ).rejects.toMatchObject({ issue: { kind: 'tooLarge' } })
  })
})

describe('importing', () => {
  it('merges, preferring the file', async () => {
    const { importExport, getEntries } = await openStoresWithEntries()

    await importExport.applyImport(CONTENTS, 'merge')

    const { terms, presets } = getEntries()
    expect(terms.map(({ corrected }) => corrected)).toEqual([
      'added',
      'changed',
      'corrected 1',
      'corrected 2',
    ])
    expect(presets).toMatchObject([
      EDITED_DEFAULT,
      REVIEW,
      { name: 'Referral', isDefault: false },
    ])
  })

  it('replaces, and resets the default preset instead of removing it', async () => {
    const { importExport, getEntries } = await openStoresWithEntries()

    await importExport.applyImport(CONTENTS, 'replace')

    const { terms, presets } = getEntries()
    expect(terms.map(({ corrected }) => corrected)).toEqual([
      'added',
      'changed',
      'corrected 1',
    ])
    expect(presets).toMatchObject([DEFAULT_PRESET, { name: 'Referral' }])
  })

  it('keeps the id of a replaced preset, so that it stays selected', async () => {
    const { importExport, getEntries } = await openStoresWithEntries()

    await importExport.applyImport(
      {
        terms: [],
        presets: [{ name: 'review', instructions: 'New', sections: ['S'] }],
      },
      'replace'
    )

    expect(getEntries().presets[1]).toMatchObject({
      id: 'review',
      instructions: 'New',
    })
  })

  it('changes nothing when the same file is merged again', async () => {
    const { importExport, getEntries } = await openStoresWithEntries()
    await importExport.applyImport(CONTENTS, 'merge')
    const entries = getEntries()

    await importExport.applyImport(CONTENTS, 'merge')

    expect(getEntries()).toEqual(entries)
  })

  it('refuses a merge that would pass the term limit', async () => {
    const { importExport } = await openStoresWithEntries(20_000)

    await expect(
      importExport.applyImport(CONTENTS, 'merge')
    ).rejects.toMatchObject({ issue: { kind: 'exceedsLimit' } })
  })

  it.each([1, 2])(
    'changes nothing when storage fails from write %i on',
    async (writeNumber) => {
      const { services, importExport, getEntries } =
        await openStoresWithEntries()
      const entries = getEntries()
      failWritesFrom(services, writeNumber)

      await expect(
        importExport.applyImport(CONTENTS, 'replace')
      ).rejects.toMatchObject({ code: 'storageFull' })

      expect(getEntries()).toEqual(entries)
      expect((await openStores(services)).getEntries()).toEqual(entries)
    }
  )

  it('keeps imported presets across later edits of the dictionary and a restart', async () => {
    const { services, dictionary, importExport, getEntries } =
      await openStoresWithEntries()
    await importExport.applyImport(CONTENTS, 'replace')

    await dictionary.getState().addTerm({ heard: 'later', corrected: 'edit' })

    expect((await openStores(services)).getEntries()).toEqual(getEntries())
  })

  it('does not bring back an imported preset that was deleted', async () => {
    const { services, presets } = await openStoresWithEntries()

    await presets.getState().deletePreset(REVIEW.id)

    expect((await openStores(services)).getEntries().presets).toEqual([
      EDITED_DEFAULT,
    ])
  })
})
