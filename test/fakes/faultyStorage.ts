import { AppError } from '@/types/appError'
import type { SecretStoreStandIn } from '../../dev/standIns/cipher'
import type { MemoryFileSystem } from '../../dev/standIns/fileSystem'

export interface StorageFault {
  /** Counted from the moment that the fault is set. */
  writeIndex: number
  /** `kill` stops the app during the write; `fail` rejects that write alone. */
  kind: 'kill' | 'fail'
}

/** One launch's view of the phone's storage. */
export interface FaultyStorage {
  fileSystem: MemoryFileSystem
  secretStore: SecretStoreStandIn
  /** Every byte that reached a file, including files since removed. */
  writtenBytes: Uint8Array[]
  hasFaulted: boolean
  setFault(fault: StorageFault): void
  /** After this, no call of this launch has an effect or settles. */
  kill(): void
  isKilled(): boolean
}

const WRITE_METHODS = ['makeDirectory', 'writeFile', 'move', 'remove', 'write']

export function createFaultyStorage(
  fileSystem: MemoryFileSystem,
  secretStore: SecretStoreStandIn
): FaultyStorage {
  let fault: StorageFault | null = null
  let writeCount = 0
  let isKilled = false

  async function interceptCall(
    method: string,
    args: unknown[],
    run: () => unknown
  ) {
    if (isKilled) return new Promise(() => {})
    const [path, bytes] = args as [string, Uint8Array]
    if (method === 'writeFile') storage.writtenBytes.push(bytes)
    if (!WRITE_METHODS.includes(method) || writeCount++ !== fault?.writeIndex)
      return run()

    storage.hasFaulted = true
    if (method === 'writeFile')
      await fileSystem.writeFile(path, bytes.subarray(0, bytes.length >> 1))
    if (fault.kind === 'fail')
      throw new AppError('storageFull', `Injected failure of ${method}`)
    isKilled = true
    return new Promise(() => {})
  }

  function intercept<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get(_, name: string) {
        const member = Reflect.get(target, name)
        if (typeof member !== 'function') return member
        return (...args: unknown[]) =>
          interceptCall(name, args, () => member(...args))
      },
    })
  }

  const storage: FaultyStorage = {
    fileSystem: intercept(fileSystem),
    secretStore: intercept(secretStore),
    writtenBytes: [],
    hasFaulted: false,
    isKilled: () => isKilled,
    kill() {
      isKilled = true
    },
    setFault(nextFault) {
      fault = nextFault
      writeCount = 0
    },
  }
  return storage
}
