import type { TestServices } from '../fakes/createTestServices'

/** Delays every call of `service[methodName]` until the returned function is called. */
export function delayCalls<Service>(
  service: Service,
  methodName: keyof Service
): () => void {
  const method = service[methodName] as (...args: unknown[]) => unknown
  let resume = () => {}
  const resumed = new Promise<void>((resolve) => {
    resume = resolve
  })
  Object.assign(service, {
    [methodName]: (...args: unknown[]) => resumed.then(() => method(...args)),
  })
  return resume
}

/** Awaits `beforeListing` each time that this launch lists the stored notes. */
export function interceptNoteListing(
  services: TestServices,
  beforeListing: () => Promise<void>
): void {
  const { fileSystem } = services
  services.fileSystem = {
    ...fileSystem,
    async listDirectory(path) {
      if (path === 'notes') await beforeListing()
      return fileSystem.listDirectory(path)
    },
  }
}
