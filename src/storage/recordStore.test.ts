import { expect, it } from 'vitest'
import { z } from 'zod'
import { createTestServices } from '../../test/fakes/createTestServices'
import { openRecordStore } from './recordStore'

const COUNTER = {
  type: 'counter',
  version: 1,
  schema: z.int(),
  defaultValue: 0,
}

async function openCounter(services, definition = COUNTER) {
  const recordStore = await openRecordStore(services)
  return { recordStore, record: await recordStore.openRecord(definition) }
}

async function storeCounter(value) {
  const services = createTestServices()
  const { record } = await openCounter(services)
  await record.update(() => value)
  return { services, record, entries: services.fileSystem.entries }
}

it('reads after a restart what was written', async () => {
  const { services } = await storeCounter(7)

  expect((await openCounter(services)).record.initialValue).toBe(7)
})

it('applies concurrent updates in order', async () => {
  const { record } = await storeCounter(1)

  const values = await Promise.all([
    record.update((value) => value + 1),
    record.update((value) => value * 10),
  ])

  expect(values).toEqual([2, 20])
})

it('keeps no earlier version of a record', async () => {
  const { services, record } = await storeCounter(1)

  await record.update(() => 2)

  expect(await services.fileSystem.listDirectory('records')).toEqual([
    'counter.2',
  ])
})

it('keeps the stored value when a write fails', async () => {
  const { services, record } = await storeCounter(1)
  services.fileSystem.freeBytes = 0

  await expect(record.update(() => 2)).rejects.toMatchObject({
    code: 'storageFull',
  })

  expect((await openCounter(services)).record.initialValue).toBe(1)
})

it('refuses to write a value that it could not read back', async () => {
  const { record } = await storeCounter(1)

  await expect(record.update(() => 1.5)).rejects.toThrow(
    'Invalid value for counter'
  )
})

it('falls back to the previous generation when the newest is cut short', async () => {
  const { services, entries } = await storeCounter(1)
  entries.set(
    'records/counter.2',
    entries.get('records/counter.1').slice(0, 20)
  )

  expect((await openCounter(services)).record.initialValue).toBe(1)
})

it('does not accept the file of one record as another', async () => {
  const { services, entries } = await storeCounter(1)
  entries.set('records/other.1', entries.get('records/counter.1'))

  const { recordStore } = await openCounter(services, {
    ...COUNTER,
    type: 'other',
  })

  expect(recordStore.getDamagedTypes()).toEqual(['other'])
})

it('does not read a record of another schema version', async () => {
  const { services } = await storeCounter(1)

  const { recordStore } = await openCounter(services, {
    ...COUNTER,
    version: 2,
  })

  expect(recordStore.getDamagedTypes()).toEqual(['counter'])
})

it('makes no new key when records exist and their key is missing', async () => {
  const { services } = await storeCounter(1)
  services.secretStore.secrets.clear()

  await expect(openRecordStore(services)).rejects.toMatchObject({
    code: 'keychainFailed',
  })
  expect(services.secretStore.secrets.size).toBe(0)
})

it('removes the keys of an earlier installation', async () => {
  const services = createTestServices()
  services.secretStore.secrets.set('cloud', 'old key')

  await openRecordStore(services)

  expect(services.secretStore.secrets.has('cloud')).toBe(false)
})
