const INT16_SCALE = 32768

export function convertToInt16(samples: Float32Array): Int16Array {
  const pcm = new Int16Array(samples.length)
  for (let index = 0; index < samples.length; index++) {
    const value = Math.round((samples[index] ?? 0) * INT16_SCALE)
    pcm[index] =
      value >= INT16_SCALE ? INT16_SCALE - 1 : Math.max(value, -INT16_SCALE)
  }
  return pcm
}

export function convertToFloat32(pcm: Int16Array): Float32Array {
  const samples = new Float32Array(pcm.length)
  for (let index = 0; index < pcm.length; index++) {
    samples[index] = (pcm[index] ?? 0) / INT16_SCALE
  }
  return samples
}
