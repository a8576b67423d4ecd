import { expect, it, vi } from 'vitest'
import { createSecretStore } from './secretStore'

type KeychainLibrary = Parameters<typeof createSecretStore>[0]
type Item = { password: string; service: string }

/** Like the library, it resolves `false` for a missing item. */
function setUp() {
  const items = new Map<string, Item>()
  const keychain = {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuth' },
    getGenericPassword: vi.fn(
      async ({ service }) => items.get(service) ?? false
    ),
    setGenericPassword: vi.fn(async (_account, password, options) => {
      items.set(options.service, { password, ...options })
      return options
    }),
    resetGenericPassword: async ({ service }: Item) => items.delete(service),
    getAllGenericPasswordServices: async () => [...items.keys()],
  }
  // The real enums cannot be imported without the native module.
  const secretStore = createSecretStore(keychain as unknown as KeychainLibrary)
  return { items, keychain, secretStore }
}

it('stores an item that stays on the device and needs no prompt', async () => {
  const { items, secretStore } = setUp()

  await secretStore.write('note.1', 'key')

  expect(await secretStore.read('note.1')).toBe('key')
  expect([...items.values()]).toEqual([
    {
      password: 'key',
      service: 'app.shinroku.note.1',
      accessible: 'thisDeviceOnly',
      storage: 'noAuth',
    },
  ])
})

it('reads a removed item as null', async () => {
  const { secretStore } = setUp()
  await secretStore.write('note.1', 'key')

  await secretStore.remove('note.1')

  expect(await secretStore.read('note.1')).toBeNull()
})

it('never reports a read error as a missing item', async () => {
  const { keychain, secretStore } = setUp()
  keychain.getGenericPassword.mockRejectedValue({ code: 'E_INTERNAL_ERROR' })

  await expect(secretStore.read('note.1')).rejects.toMatchObject({
    code: 'keychainFailed',
  })
})

it('rejects a write that resolves false', async () => {
  const { keychain, secretStore } = setUp()
  keychain.setGenericPassword.mockResolvedValue(false)

  await expect(secretStore.write('note.1', 'key')).rejects.toMatchObject({
    code: 'keychainFailed',
  })
})

it("removes all of the app's items and no library's", async () => {
  const { items, secretStore } = setUp()
  items.set('deviceUID', { password: 'id', service: 'deviceUID' })
  await secretStore.write('note.1', 'key')
  await secretStore.write('cloudKey', 'key')

  await secretStore.removeAll()

  expect([...items.keys()]).toEqual(['deviceUID'])
})
