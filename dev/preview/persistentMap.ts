import { clear, createStore, del, entries, set } from 'idb-keyval'

/** Returns a map that writes each change through to the IndexedDB database `name`. */
export async function openPersistentMap<Value>(
  name: string
): Promise<Map<string, Value>> {
  const database = createStore(name, 'entries')

  class PersistentMap extends Map<string, Value> {
    constructor(storedEntries: [string, Value][]) {
      super()
      storedEntries.forEach(([key, value]) => super.set(key, value))
    }

    override set(key: string, value: Value): this {
      void set(key, value, database)
      return super.set(key, value)
    }

    override delete(key: string): boolean {
      void del(key, database)
      return super.delete(key)
    }

    override clear(): void {
      void clear(database)
      super.clear()
    }
  }

  return new PersistentMap(await entries<string, Value>(database))
}
