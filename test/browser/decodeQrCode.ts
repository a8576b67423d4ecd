import { readFileSync } from 'node:fs'
import type { Locator } from '@playwright/test'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'

// By default the library downloads its WebAssembly.
const wasmBytes = readFileSync(
  require.resolve('zxing-wasm/reader/zxing_reader.wasm')
)
prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer },
})

/** Decodes a screenshot of `locator` with ZXing, which shares no code with the app's encoder. */
export async function decodeQrBytes(locator: Locator): Promise<Buffer> {
  const [barcode] = await readBarcodes(await locator.screenshot(), {
    formats: ['QRCode'],
  })
  return Buffer.from(barcode?.bytes ?? [])
}

export async function decodeQrCode(locator: Locator): Promise<string> {
  return (await decodeQrBytes(locator)).toString()
}
