import { fromByteArray, toByteArray } from 'react-native-quick-base64'
import {
  bufferToString,
  stringToBuffer,
  toArrayBuffer,
} from 'react-native-quick-crypto'
import type { Codec } from '@/services/cipher'

export const codec: Codec = {
  encodeBase64: (bytes) => fromByteArray(bytes),
  decodeBase64: (text) => toByteArray(text),
  encodeUtf8: (text) => new Uint8Array(stringToBuffer(text, 'utf8')),
  decodeUtf8: (bytes) => bufferToString(toArrayBuffer(bytes), 'utf8'),
}
