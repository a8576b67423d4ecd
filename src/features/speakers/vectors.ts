// Index loops with the length read once, which is several times faster without a JIT.

export function computeDotProduct(
  first: Float32Array,
  second: Float32Array
): number {
  const { length } = first
  if (length !== second.length) {
    throw new Error(`Vector dimensions differ: ${length} and ${second.length}`)
  }
  let sum = 0
  for (let index = 0; index < length; index++) {
    sum += (first[index] ?? 0) * (second[index] ?? 0)
  }
  return sum
}

/** Returns `base + scale * addend`. */
export function addScaledVector(
  base: Float32Array,
  addend: Float32Array,
  scale: number
): Float32Array {
  const { length } = base
  const result = new Float32Array(length)
  for (let index = 0; index < length; index++) {
    result[index] = (base[index] ?? 0) + scale * (addend[index] ?? 0)
  }
  return result
}
